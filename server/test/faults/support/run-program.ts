import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Resolves to `stdout` and `stderr`. For a non-zero exit, rejects with those and the `code`. */
export const runProgram = promisify(execFile);
