import { fork, type ChildProcess } from 'node:child_process';
import { on, once } from 'node:events';
import { afterAll, jest } from '@jest/globals';
import { createDatabase } from '@tune-tracker/server/database/connection.ts';
import { createServerClient } from '../../dev/harness/server-client.ts';
import type { TemporaryServerOptions } from '../../dev/harness/temporary-server.ts';
import type { ArchiveFault } from '../../dev/server/fakes/archive/fake-archive-server.ts';
import { registerCleanup } from './cleanup.ts';
import type { ServerCommands } from './server-process.ts';

let serverProcess: ChildProcess | undefined;
let commandCount = 0;

afterAll(async () => {
  if (!serverProcess?.connected) return;
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

async function sendCommand<Name extends keyof ServerCommands>(
  name: Name,
  ...commandArguments: Parameters<ServerCommands[Name]>
): Promise<Awaited<ReturnType<ServerCommands[Name]>>> {
  serverProcess ??= fork(require.resolve('./server-process.ts'), {
    execArgv: [],
    serialization: 'advanced',
  });
  const id = (commandCount += 1);
  const replies = on(serverProcess, 'message', { close: ['exit'] });
  serverProcess.send({ id, name, commandArguments });
  for await (const [reply] of replies) {
    if (reply.id !== id) continue;
    if (reply.error) throw new Error(`Server command failed: name=${name}\n${reply.error}`);
    return reply.result;
  }
  const { exitCode, signalCode } = serverProcess;
  throw new Error(`The server process ended: exitCode=${exitCode}, signalCode=${signalCode}`);
}

/** Sets `Date` for every phone in this test. It keeps running, and timers stay real. */
function setPhoneTime(now: string) {
  jest.useFakeTimers({
    now: new Date(now),
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'requestIdleCallback',
      'cancelIdleCallback',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
  registerCleanup(() => jest.useRealTimers());
}

/**
 * Starts the real server on its own database, until the current test ends. `seed` defaults to
 * "catalog". `now` sets the clocks of the server and the phones.
 */
export async function startServer(options: Partial<TemporaryServerOptions> = {}) {
  const { url, databaseUrl } = await sendCommand('startServer', { seed: 'catalog', ...options });
  registerCleanup(() => sendCommand('closeServer', url));
  if (options.now !== undefined) setPhoneTime(options.now);

  const database = createDatabase(databaseUrl);
  registerCleanup(() => database.destroy());

  const getLastCode = (email: string) => sendCommand('getLastCode', url, email);
  return {
    ...createServerClient(url, getLastCode),
    url,
    database,
    archive: {
      setFault: (fault: ArchiveFault, urlPattern?: RegExp) =>
        sendCommand('setArchiveFault', url, fault, urlPattern),
    },
    /** Sets the clocks of the server and the phones. */
    async setTime(now: string) {
      await sendCommand('setNow', url, now);
      setPhoneTime(now);
    },
  };
}

export type AppTestServer = Awaited<ReturnType<typeof startServer>>;
