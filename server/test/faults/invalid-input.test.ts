import { describe, expect, test, vi } from 'vitest';
import { listInputVariants, toUpperCaseIds } from './support/input-variants.ts';
import { operations } from './support/openapi.ts';
import { useSeededServer } from './support/seeded-server.ts';
import { PROCESS_TIMEOUTS } from './support/timeouts.ts';
import { createValidInput } from './support/valid-inputs.ts';

vi.setConfig(PROCESS_TIMEOUTS);

const server = useSeededServer();

/** Operations whose valid input reaches the handler, which refuses it with this problem code. */
const EXPECTED_REFUSALS = {
  'DELETE /admin/teams/{teamId}': 'team_has_matches',
  'POST /auth/code/verify': 'code_expired',
  'POST /auth/password/reset': 'code_expired',
  'POST /webhooks/payments': 'invalid_signature',
};

function getProblemCode({ status, text }) {
  return status < 300 ? undefined : JSON.parse(text).code;
}

describe.each(operations.map((operation) => [operation.name, operation]))(
  '%s',
  (name, operation) => {
    test('the input that the variants start from reaches the handler', async () => {
      const response = await server.send(operation, createValidInput(operation, server.ids));

      expect(getProblemCode(response), response.text).toBe(EXPECTED_REFUSALS[name]);
    });

    test('upper-case IDs name the same records', async () => {
      const input = toUpperCaseIds(createValidInput(operation, server.ids));

      const response = await server.send(operation, input);

      expect(getProblemCode(response), response.text).toBe(EXPECTED_REFUSALS[name]);
    });

    test('no variant causes a server error', async () => {
      const validInput = createValidInput(operation, server.ids);
      const failures = [];

      for (const { description, input } of listInputVariants(operation, validInput, server.ids)) {
        const { status } = await server.send(operation, input);
        if (status >= 500) failures.push(`${status} for ${description}`);
      }

      expect(failures).toEqual([]);
    });
  },
);
