const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The app imports nothing from these directories, so Metro need not crawl or watch them.
const ignoredPatterns = ['server', 'screenshots', 'test-results'].map(
  (name) => new RegExp(`^${path.join(__dirname, name, path.sep).replace(/\W/g, '\\$&')}`),
);
config.resolver.blockList = [config.resolver.blockList, ignoredPatterns].flat();

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
