import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;

export const PYTHON = 'server/.venv/bin/python';

export interface LocalServer {
  url: string;
  pid: number;
  /** Signals the server and its workers, and waits for it to exit. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

export async function waitForServer(url: string, hasExited = (): boolean => false): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => undefined))) {
    if (hasExited()) {
      throw new Error(`The server for ${url} exited before it responded.`);
    }
    if (Date.now() > deadline) {
      throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await sleep(100);
  }
}

/** Runs `command`, which must take `--port`, and resolves once it answers on loopback. */
export async function startServer(
  [command, ...args]: string[],
  port: number,
  env: Record<string, string> = {},
): Promise<LocalServer> {
  const child = spawn(command, [...args, '--port', String(port)], {
    env: { ...process.env, PYTHONPATH: 'server', ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  const exit = once(child, 'exit');
  const killGroup = (signal: NodeJS.Signals = 'SIGTERM'): void => {
    if (child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid!, signal);
    }
  };
  process.once('exit', () => killGroup());
  const url = `http://127.0.0.1:${port}`;
  await waitForServer(url, () => child.exitCode !== null);
  return {
    url,
    pid: child.pid!,
    async stop(signal) {
      killGroup(signal);
      await exit;
    },
  };
}
