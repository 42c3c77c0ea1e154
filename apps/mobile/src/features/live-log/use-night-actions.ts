import { useQueryClient } from '@tanstack/react-query';
import type { Entry, Night } from '@tune-tracker/core/api/nights.ts';
import type { TuneSummary } from '@tune-tracker/core/api/tunes.ts';
import { getCurrentSet } from '@tune-tracker/core/live-log/ordering.ts';
import { randomUUID } from 'expo-crypto';
import { useApiClient } from '../../api/api-context.tsx';
import { playTapHaptic } from '../../components/haptics.ts';
import { pickTuneSummary } from '../../mutation-queue/tune-summary.ts';
import { useAccount } from '../account/account-context.tsx';
import { useLiveLog } from './live-log-context.ts';
import { resolveNightId } from './queue/live-log-queue.ts';
import { buildNightView } from './queue/night-view.ts';
import { getSnapshotQueryKey } from './snapshot-cache.ts';

export interface TuneChoice {
  /** Null for an unknown tune. */
  tune: TuneSummary | null;
  typedName?: string | null;
}

type SetTarget = { setId: string } | 'currentSet' | 'newSet';

interface NightActions {
  /** Returns the id of the new entry. */
  logTune: (nightId: string, choice: TuneChoice, target?: SetTarget) => string;
  replaceTune: (nightId: string, entryId: string, choice: TuneChoice) => void;
  removeEntry: (nightId: string, entryId: string) => void;
  /** Undoes removeEntry. */
  restoreEntry: (nightId: string, setId: string, entry: Entry) => void;
}

function getTuneFields({ tune, typedName = null }: TuneChoice) {
  return { tuneId: tune?.id ?? null, tune: tune && pickTuneSummary(tune), typedName };
}

/** For a signed-in user only. */
export function useNightActions(): NightActions {
  const { user } = useAccount();
  const { queue, submitMutation } = useLiveLog();
  const queryClient = useQueryClient();
  const apiClient = useApiClient();

  /** Reads the latest state, because the caller can be a callback from an earlier render. */
  function findCurrentSetId(requestedId: string): string | undefined {
    const items = queue.getItems();
    const nightId = resolveNightId(items, requestedId);
    const snapshot = queryClient.getQueryData<Night>(getSnapshotQueryKey(apiClient, nightId));
    const view = buildNightView({ nightId, snapshot, items, user });
    return view && getCurrentSet(view.night)?.id;
  }

  function getSetId(nightId: string, target: SetTarget): string {
    if (target === 'newSet') return randomUUID();
    if (target === 'currentSet') return findCurrentSetId(nightId) ?? randomUUID();
    return target.setId;
  }

  return {
    logTune(nightId, choice, target = 'currentSet') {
      const entryId = randomUUID();
      const setId = getSetId(nightId, target);
      submitMutation({ type: 'addTune', nightId, setId, entryId, ...getTuneFields(choice) });
      playTapHaptic();
      return entryId;
    },
    replaceTune(nightId, entryId, choice) {
      submitMutation({ type: 'replaceTune', nightId, entryId, ...getTuneFields(choice) });
      playTapHaptic();
    },
    removeEntry: (nightId, entryId) => submitMutation({ type: 'removeTune', nightId, entryId }),
    restoreEntry(nightId, setId, entry) {
      const { id: entryId, loggedAt } = entry;
      submitMutation({
        type: 'addTune',
        nightId,
        setId,
        entryId,
        loggedAt,
        ...getTuneFields(entry),
      });
    },
  };
}
