import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import process from 'node:process';

/** The server exits when Jest does, because its IPC channel then closes. */
export default async function startStandInServer() {
  const entryPath = path.join(import.meta.dirname, '../../../test/standIn/server.ts');
  const child = fork(entryPath, { execArgv: ['--import', 'tsx'] });
  child.once('exit', (exitCode) =>
    child.emit('error', new Error(`The stand-in server exited with code ${exitCode}`)),
  );
  const [urls] = await once(child, 'message');
  Object.assign(process.env, urls);
  child.channel.unref();
  child.unref();
}
