/**
 * Hosts the servers of one app test file and takes commands over IPC. The server needs Node's
 * globals and worker threads, which React Native's Jest environment replaces.
 */
import { inspect } from 'node:util';
import {
  dropTemplates,
  startTemporaryServer,
  type TemporaryServer,
  type TemporaryServerOptions,
} from '../../dev/harness/temporary-server.ts';
import type { ArchiveFault } from '../../dev/server/fakes/archive/fake-archive-server.ts';

const serversByUrl = new Map<string, TemporaryServer>();

const commands = {
  async startServer(options: TemporaryServerOptions) {
    const server = await startTemporaryServer(options);
    serversByUrl.set(server.url, server);
    return { url: server.url, databaseUrl: server.databaseUrl };
  },
  async closeServer(url: string) {
    await serversByUrl.get(url)!.close();
    serversByUrl.delete(url);
  },
  getLastCode: (url: string, email: string) => serversByUrl.get(url)!.mailer.getLastCode(email),
  setArchiveFault: (url: string, fault: ArchiveFault, urlPattern?: RegExp) =>
    serversByUrl.get(url)!.archive.setFault(fault, urlPattern),
  setNow: (url: string, now: string) => serversByUrl.get(url)!.clock.setNow(now),
};

export type ServerCommands = typeof commands;

process.on('message', async ({ id, name, commandArguments }) => {
  try {
    process.send!({ id, result: await commands[name](...commandArguments) });
  } catch (error) {
    process.send!({ id, error: inspect(error) });
  }
});

// This also runs when Jest is killed, so that no database is left behind.
process.on('disconnect', async () => {
  await Promise.all([...serversByUrl.keys()].map(commands.closeServer));
  await dropTemplates();
  process.exit();
});
