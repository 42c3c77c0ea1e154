import { useFocusEffect } from '@react-navigation/native';
import { useActorRef } from '@xstate/react';
import { useCallback, useEffect, useRef } from 'react';
import type { ActorRefFrom } from 'xstate';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { useApiClient, useIsOnline } from '../../api/api-context.tsx';
import { useIsAppActive } from '../../hooks/use-is-app-active.ts';
import { useTuneLibrary } from '../tune-library/tune-library-provider.tsx';
import type { MatchFeatures } from './listen-actors.ts';
import { listenMachine } from './listen-machine.ts';
import { matchFeatures, type MatchSources } from './match-features.ts';

export type ListenActor = ActorRefFrom<typeof listenMachine>;

/** A machine keeps its first input, so the returned function reads the connection through a ref. */
function useMatchFeatures(): MatchFeatures {
  const sources: MatchSources = {
    apiClient: useApiClient(),
    library: useTuneLibrary(),
    isOnline: useIsOnline(),
  };
  const latestSources = useRef(sources);
  useEffect(() => {
    latestSources.current = sources;
  });
  return (features, signal) => matchFeatures(latestSources.current, features, signal);
}

/** Runs the Listen machine for a screen, and tells it when the user leaves the screen or the app. */
export function useListenMachine(): ListenActor {
  const { microphone, monitoring } = useAdapters();
  const isAppActive = useIsAppActive();
  const actor = useActorRef(listenMachine, {
    input: { microphone, monitoring, matchFeatures: useMatchFeatures() },
  });

  useFocusEffect(useCallback(() => () => actor.send({ type: 'CANCEL' }), [actor]));
  useEffect(
    () => actor.send({ type: isAppActive ? 'APP_FOREGROUNDED' : 'APP_BACKGROUNDED' }),
    [actor, isAppActive],
  );
  return actor;
}
