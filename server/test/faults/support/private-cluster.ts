import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { connectClient } from '../../../src/database/connection.ts';
import { findFreePort } from '../../support/server-process.ts';
import { runProgram } from './run-program.ts';

const OWNER_ROLE = 'tumbleturn';

/** Debian keeps initdb and pg_ctl outside PATH, in the directory that pg_config names. */
async function getSearchPath(): Promise<string> {
  const { stdout } = await runProgram('pg_config', ['--bindir']).catch(() => ({ stdout: '' }));
  return [process.env.PATH, stdout.trim()].filter(Boolean).join(delimiter);
}

/** A PostgreSQL server in a temporary directory, which a test can stop without affecting others. */
export class PrivateCluster {
  /** A value for PATH that includes PostgreSQL's programs. */
  searchPath!: string;
  directory!: string;
  private port!: number;

  async create(): Promise<void> {
    this.searchPath = await getSearchPath();
    this.directory = await mkdtemp(join(tmpdir(), 'tumbleturn-cluster-'));
    await chmod(this.directory, 0o777);
    this.port = await findFreePort();
    const options = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale'];
    await this.runServerProgram('initdb', [...options, '--no-sync']);
    await this.start();
    await this.runStatement(`create role ${OWNER_ROLE} login`);
  }

  async remove(): Promise<void> {
    // The server is already stopped if a test failed during an outage.
    await this.stop('immediate').catch(() => undefined);
    await rm(this.directory, { recursive: true, force: true });
  }

  start(): Promise<void> {
    return this.runServerProgram('pg_ctl', [
      'start',
      `--log=${join(this.directory, 'postgresql.log')}`,
      `--options=-p ${this.port} -h 127.0.0.1 -k ${this.directory} -c fsync=off`,
    ]);
  }

  /** 'fast' ends each session with an error; 'immediate' is a crash, followed by WAL recovery. */
  stop(mode: 'fast' | 'immediate'): Promise<void> {
    return this.runServerProgram('pg_ctl', ['stop', `--mode=${mode}`]);
  }

  /** Returns the URL of a new, empty database whose owner is not a superuser, as in production. */
  async createDatabase(databaseName: string): Promise<string> {
    await this.runStatement(`create database ${databaseName} owner ${OWNER_ROLE}`);
    return `postgres://${OWNER_ROLE}@127.0.0.1:${this.port}/${databaseName}`;
  }

  private async runStatement(statement: string): Promise<void> {
    const client = await connectClient(`postgres://postgres@127.0.0.1:${this.port}/postgres`);
    await client.query(statement).finally(() => client.end());
  }

  /** PostgreSQL refuses to run as root. */
  private async runServerProgram(program: string, programArguments: string[]): Promise<void> {
    const allArguments = [...programArguments, `--pgdata=${join(this.directory, 'data')}`];
    const options = { cwd: this.directory, env: { ...process.env, PATH: this.searchPath } };
    await (process.getuid?.() === 0
      ? runProgram('runuser', ['-u', 'postgres', '--', program, ...allArguments], options)
      : runProgram(program, allArguments, options));
  }
}

/** Call at the top of a test file. */
export function usePrivateCluster(): PrivateCluster {
  const cluster = new PrivateCluster();
  beforeAll(() => cluster.create());
  afterAll(() => cluster.remove());
  return cluster;
}
