import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import packageJson from '../../package.json' with { type: 'json' };

const PROJECT_ROOT = path.join(import.meta.dirname, '../..');
const START_ARGS = packageJson.scripts.start.split(' ').slice(1);

export function buildServer() {
  execFileSync('npm', ['run', 'build:server'], { cwd: PROJECT_ROOT });
}

/** Starts the production bundle, or `args`, and waits for the log line that names its port. */
export async function startServerProcess(variables, args = START_ARGS) {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_ROOT,
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      RATE_LIMIT_PER_MINUTE: '100000000',
      ...variables,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [firstLine] = await Promise.race([once(createInterface(child.stdout), 'line'), exited]);
  if (child.exitCode !== null)
    throw new Error(`The server exited with code ${child.exitCode} at start-up`);

  return {
    pid: child.pid,
    url: `http://127.0.0.1:${JSON.parse(firstLine).port}`,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
