import { readFileSync } from 'node:fs';

import { type LocalServer, PYTHON, startServer } from './processes';

/** Starts the dev server, with its seeding route, on the empty database `lampstand_test_<port>`. */
export function startDevServer(port: number): Promise<LocalServer> {
  return startServer([PYTHON, 'dev/server/serve.py', '--for-tests'], port);
}

export function getDatabaseUrl(devServerPort: number): string {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///postgres');
  databaseUrl.pathname = `/lampstand_test_${devServerPort}`;
  return databaseUrl.href;
}

interface UvicornOptions {
  port: number;
  /** The port of the dev server whose database it shares. */
  devServerPort: number;
  workerCount?: number;
  /** The default is the app as it is deployed. */
  factory?: string;
}

export function startUvicorn({
  port,
  devServerPort,
  workerCount = 1,
  factory = 'lampstand.main:create_app',
}: UvicornOptions): Promise<LocalServer> {
  return startServer(
    [
      PYTHON,
      '-m',
      'uvicorn',
      '--factory',
      factory,
      '--no-access-log',
      '--log-level',
      'warning',
      '--timeout-keep-alive',
      '60',
    ],
    port,
    {
      DATABASE_URL: getDatabaseUrl(devServerPort),
      SECRET_KEY: readFileSync('dev/server/secret_key.txt', 'utf8').trim(),
      JOB_INTERVAL_SECONDS: '0',
      WEB_CONCURRENCY: String(workerCount),
      PYTHONPATH: 'server:dev/server',
    },
  );
}
