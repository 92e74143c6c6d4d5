// Checks the output of `expo export --source-maps`, whose directory is the first argument.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_SIZE = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\/|^\/?src\/.*\.test\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const directory = path.join(process.argv[2], '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${size} bytes from ${sources.length} sources`);

  assert.ok(
    sources.some((source) => /^\/?src\/App\.tsx$/.test(source)),
    'source paths are not relative to the project root',
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(size <= MAX_BUNDLE_SIZE, `${platform} bundle exceeds ${MAX_BUNDLE_SIZE} bytes`);
}
