import type { Setting, TuneSummary } from '@tune-tracker/core/api/tunes.ts';
import type { TuneSource, TuneStatus, UserTune } from '@tune-tracker/core/api/user-tunes.ts';
import { randomUUID } from 'expo-crypto';
import { useServerClock } from '../../api/api-context.tsx';
import { playTapHaptic } from '../../components/haptics.ts';
import { pickTuneSummary } from '../../mutation-queue/tune-summary.ts';
import type { QueuedChange } from './queued-changes.ts';
import { useUserTunes } from './user-tunes-provider.tsx';

interface TuneListActions {
  /** A null `status` removes the tunes from the list. */
  setStatuses: (tunes: TuneSummary[], status: TuneStatus | null, source?: TuneSource) => void;
  /** Has no effect on a tune that is not in the list. */
  preferSetting: (tuneId: string, setting: Setting) => void;
  /** Undo: puts each tune back as it is in `tunes`, also after a removal. */
  restoreTunes: (tunes: UserTune[]) => void;
}

/** For a signed-in user. Each change shows at once and is sent when there is a connection. */
export function useTuneListActions(): TuneListActions {
  const { userTuneById, enqueueChanges } = useUserTunes();
  const serverClock = useServerClock();

  function createChange<Type extends QueuedChange['type']>(type: Type, tuneId: string) {
    return { type, tuneId, clientId: randomUUID(), createdAt: serverClock.getNow().toISOString() };
  }

  function listRestoringChanges(tune: UserTune): QueuedChange[] {
    const { id, status, source, addedAt, preferredSettingId: settingId, key } = tune;
    const addedTune = pickTuneSummary(tune);
    const statusChange = { ...createChange('setStatus', id), status, source, addedAt, addedTune };
    if (settingId === null) return [statusChange];
    return [statusChange, { ...createChange('setPreferredSetting', id), settingId, key }];
  }

  return {
    setStatuses(tunes, status, source = 'manual') {
      playTapHaptic();
      enqueueChanges(
        tunes.map((tune) => ({
          ...createChange('setStatus', tune.id),
          status,
          source,
          addedTune: userTuneById.has(tune.id) ? undefined : pickTuneSummary(tune),
        })),
      );
    },
    preferSetting(tuneId, { id: settingId, key }) {
      playTapHaptic();
      enqueueChanges([{ ...createChange('setPreferredSetting', tuneId), settingId, key }]);
    },
    restoreTunes: (tunes) => enqueueChanges(tunes.flatMap(listRestoringChanges)),
  };
}
