import type { ChannelMessage } from '@tune-tracker/core/api/night-channel.ts';
import type { ServerDependencies } from '../../server-context.ts';
import { renewPresences } from './presence-repository.ts';
import { getNightSnapshot, listNightVersions, type NightSnapshot } from './snapshot-repository.ts';

/** Small enough that a night's change does not wait long behind a batch of heartbeats. */
export const HEARTBEAT_BATCH_NIGHT_COUNT = 10;

export interface Subscriber {
  socketId: string;
  nightId: string;
  sendMessage: (json: string) => void;
}

interface Channel {
  /** The version of the last snapshot that each subscriber was sent. */
  sentVersions: Map<Subscriber, number>;
  isRefreshing: boolean;
  isStale: boolean;
}

function serializeMessage(message: ChannelMessage): string {
  return JSON.stringify(message);
}

/** A subscriber that has the version already gets the participant count alone, in a heartbeat. */
function broadcastSnapshot(
  { sentVersions }: Channel,
  { night, participantCount }: NightSnapshot,
): void {
  const { version } = night;
  const snapshotJson = serializeMessage({ type: 'snapshot', night, participantCount });
  const heartbeatJson = serializeMessage({ type: 'heartbeat', version, participantCount });
  for (const [subscriber, sentVersion] of sentVersions) {
    subscriber.sendMessage(sentVersion === version ? heartbeatJson : snapshotJson);
    sentVersions.set(subscriber, version);
  }
}

/** This process's subscribers, by night. Each change costs one query, however many there are. */
export class NightChannels {
  readonly #channels = new Map<string, Channel>();
  readonly #dependencies: ServerDependencies;

  constructor(dependencies: ServerDependencies) {
    this.#dependencies = dependencies;
  }

  /** `subscriber` gets its first snapshot from the next refresh. */
  addSubscriber(subscriber: Subscriber): void {
    const channel = this.#channels.get(subscriber.nightId) ?? {
      sentVersions: new Map(),
      isRefreshing: false,
      isStale: false,
    };
    channel.sentVersions.set(subscriber, 0);
    this.#channels.set(subscriber.nightId, channel);
  }

  removeSubscriber(subscriber: Subscriber): void {
    const channel = this.#channels.get(subscriber.nightId);
    channel?.sentVersions.delete(subscriber);
    if (channel?.sentVersions.size === 0) this.#channels.delete(subscriber.nightId);
  }

  /** Reads and broadcasts the night. Calls made during a read share one further read. */
  async refreshNight(nightId: string): Promise<void> {
    const { database, clock } = this.#dependencies;
    const channel = this.#channels.get(nightId);
    if (channel === undefined) return;
    channel.isStale = true;
    if (channel.isRefreshing) return;

    channel.isRefreshing = true;
    try {
      while (channel.isStale) {
        channel.isStale = false;
        broadcastSnapshot(channel, await getNightSnapshot(database, nightId, clock.getNow()));
      }
    } finally {
      channel.isRefreshing = false;
    }
  }

  /** Compares each night's version with the database's, which repairs a lost notification. */
  async sendHeartbeats(): Promise<void> {
    const nightIds = [...this.#channels.keys()];
    while (nightIds.length > 0) {
      await this.#sendHeartbeatBatch(nightIds.splice(0, HEARTBEAT_BATCH_NIGHT_COUNT));
    }
  }

  #listSentVersions(nightId: string): [Subscriber, number][] {
    return [...(this.#channels.get(nightId)?.sentVersions ?? [])];
  }

  async #sendHeartbeatBatch(nightIds: string[]): Promise<void> {
    const { database, clock } = this.#dependencies;
    const socketIds = nightIds
      .flatMap((nightId) => this.#listSentVersions(nightId))
      .map(([{ socketId }]) => socketId);
    await renewPresences(database, socketIds, clock.getNow());

    const nights = await listNightVersions(database, nightIds, clock.getNow());
    for (const { id, version, participantCount } of nights) {
      const sentVersions = this.#listSentVersions(id);
      if (sentVersions.some(([, sentVersion]) => sentVersion < version)) {
        await this.refreshNight(id);
      } else {
        const json = serializeMessage({ type: 'heartbeat', version, participantCount });
        for (const [subscriber] of sentVersions) subscriber.sendMessage(json);
      }
    }
  }
}
