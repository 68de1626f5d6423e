import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../../server/src/settings.ts';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Picks below the ephemeral range, where no outgoing connection can take the port meanwhile. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return findFreePort();
  }
  await once(server.close(), 'close');
  return port;
}

async function isHealthy(url: string) {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}

/**
 * Starts a server as a child process, on the system clock and with its job runner on.
 * `entryArguments` defaults to the dev server without sample data.
 */
export async function startServerProcess(
  environment: Environment,
  entryArguments = ['dev/serverMain.ts', '--no-samples'],
  workingDirectory = PROJECT_DIRECTORY,
) {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', ...entryArguments], {
    cwd: workingDirectory,
    env: { ...process.env, LOAD_GAZETTEER: 'false', ...environment, PORT: port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitPromise = once(child, 'exit');

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    await sleep(100);
  }

  /** Resolves to the exit code, which is null when the signal killed the process. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  }

  return { url, pid: child.pid, stop };
}
