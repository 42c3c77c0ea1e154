import { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';
import { CONNECTION_OPTIONS, type Database } from './connection.ts';

/** Payloads: a nightId, nothing, and a userId. */
const CHANNELS = ['night_changed', 'catalog_changed', 'auth_token_revoked'] as const;
type Channel = (typeof CHANNELS)[number];

const RECONNECT_DELAY_MS = 500;

/** Inside a transaction, PostgreSQL delivers the notification on commit. */
export async function sendNotification(
  database: Database,
  channel: Channel,
  payload = '',
): Promise<void> {
  await sql`select pg_notify(${channel}, ${payload})`.execute(database);
}

export interface NotificationListener {
  onNotification(channel: Channel, listener: (payload: string) => void): void;
  /** Notifications sent while the connection was down are lost, so `listener` must reread state. */
  onReconnect(listener: () => void): void;
  close(): Promise<void>;
}

/** Holds this process's LISTEN connection, and reopens it whenever it ends. */
export async function startNotificationListener(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<NotificationListener> {
  const events = new EventEmitter();
  let client: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function logConnectionError(error: unknown): void {
    logger.warn({ err: error }, 'LISTEN connection failed');
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => {
      openConnection().then(() => events.emit('reconnect'), logConnectionError);
    }, RECONNECT_DELAY_MS).unref();
  }

  async function openConnection(): Promise<void> {
    client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
    client.on('notification', ({ channel, payload }) => events.emit(channel, payload));
    client.on('error', logConnectionError);
    client.once('end', scheduleReconnect);
    await client.connect();
    await client.query(CHANNELS.map((channel) => `listen ${channel}`).join(';'));
  }

  await openConnection();
  return {
    onNotification: (channel, listener) => events.on(channel, listener),
    onReconnect: (listener) => events.on('reconnect', listener),
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
