// A production deployment in a temporary directory: its own PostgreSQL, a copy of the server, and an SMS gateway.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_BINARY = process.env.SERVER_BINARY ?? 'server/target/release/haulyard-server';
const POSTGRES_DIRECTORY = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();

async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

async function findFreePort() {
  const server = createServer();
  const port = await listenOnLoopback(server);
  server.close();
  return port;
}

export async function waitUntil(check, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await check().catch(() => false))) {
    if (Date.now() > deadline) throw new Error(`the condition was not met within ${timeoutMs} ms`);
    await sleep(100);
  }
}

export class Deployment {
  directory = mkdtempSync(path.join(tmpdir(), 'haulyard-faults-'));
  fileDirectory = path.join(this.directory, 'files');
  textsByPhone = new Map();
  servers = [];
  gateway = createServer(async (request, response) => {
    const { to, text } = await json(request);
    this.textsByPhone.set(to, [text, ...(this.textsByPhone.get(to) ?? [])]);
    response.end();
  });

  /** The deployment stops when the test ends. */
  static async start(testContext) {
    const deployment = new Deployment();
    testContext.after(() => deployment.stop());
    await deployment.setUp();
    return deployment;
  }

  async setUp() {
    chmodSync(this.directory, 0o777);
    copyFileSync(SERVER_BINARY, path.join(this.directory, 'haulyard-server'));
    [this.databasePort, this.port, this.gatewayPort] = [
      await findFreePort(),
      await findFreePort(),
      await listenOnLoopback(this.gateway),
    ];
    this.url = `http://127.0.0.1:${this.port}`;
    this.databaseUrl = `postgres://haulyard@127.0.0.1:${this.databasePort}/postgres`;
    this.runPostgres('initdb', '-D', 'data', '-U', 'haulyard', '-A', 'trust', '-E', 'UTF8');
    this.startDatabase();
    await this.startServer();
  }

  /** PostgreSQL refuses to run as root. */
  runPostgres(program, ...args) {
    const [command, ...rest] = [
      ...(process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : []),
      path.join(POSTGRES_DIRECTORY, program),
      ...args,
    ];
    return execFileSync(command, rest, { cwd: this.directory, encoding: 'utf8' });
  }

  startDatabase() {
    this.runPostgres(
      'pg_ctl',
      'start',
      '-D',
      'data',
      '-l',
      'postgres.log',
      '-o',
      `-p ${this.databasePort} -h 127.0.0.1 -k ${this.directory}`,
    );
  }

  /** Stops it with no checkpoint, as a crash would. */
  crashDatabase() {
    this.runPostgres('pg_ctl', 'stop', '-D', 'data', '-m', 'immediate');
  }

  runSql(statement) {
    return this.runPostgres('psql', '-At', '-c', statement, this.databaseUrl).trim();
  }

  /** Starts a server, by default at the deployment's own port, and returns its URL. */
  async startServer(port = this.port) {
    const env = {
      DATABASE_URL: this.databaseUrl,
      SECRET_KEY: 'a-secret-key-for-the-fault-trials-only',
      PUBLIC_URL: this.url,
      HOST: '127.0.0.1',
      PORT: String(port),
      FILE_DIRECTORY: this.fileDirectory,
      SMS_URL: `http://127.0.0.1:${this.gatewayPort}`,
      SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
      MAIL_FROM: 'alerts@haulyard.test',
    };
    const server = spawn('./haulyard-server', ['serve'], {
      cwd: this.directory,
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    this.servers.push(server);
    const url = `http://127.0.0.1:${port}`;
    await waitUntil(async () => (await fetch(`${url}/ready`)).ok);
    return url;
  }

  async startSecondServer() {
    return this.startServer(await findFreePort());
  }

  /** Stops the newest server, and returns its exit code. */
  async stopServer(signal) {
    const server = this.servers.pop();
    if (server.exitCode === null && server.kill(signal)) await once(server, 'exit');
    return server.exitCode;
  }

  async stop() {
    this.servers.forEach((server) => server.kill('SIGKILL'));
    this.gateway.close();
    this.crashDatabase();
    rmSync(this.directory, { recursive: true });
  }
}
