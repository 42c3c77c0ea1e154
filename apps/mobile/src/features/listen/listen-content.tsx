import { useIsFocused } from '@react-navigation/native';
import { useSelector } from '@xstate/react';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';
import { isListenProblem } from './listen-status.ts';
import { ProblemView } from './problem-view.tsx';
import { hasMatchableAudio } from './recording-progress.ts';
import { RecorderView } from './recording/recorder-view.tsx';
import { ResultView } from './results/result-view.tsx';
import type { LogDestination } from './results/use-result-logging.ts';
import type { Listen } from './use-listen.ts';

interface ListenContentProps {
  listen: Listen;
  /** Null unless the user is in an open night. */
  destination: LogDestination | null;
  idleFooter?: ReactNode;
}

function KeepAwake(): null {
  useKeepAwake();
  return null;
}

function CurrentView({ listen, destination, idleFooter }: ListenContentProps): ReactElement {
  const { actor, status, result, startListening } = listen;
  const { progress, isPermissionBlocked } = useSelector(actor, ({ context }) => context);
  const identifyAudio = () => actor.send({ type: 'IDENTIFY' });

  if (result) {
    return (
      <ResultView
        key={result.id}
        result={result}
        destination={destination}
        onListenAgain={startListening}
      />
    );
  }
  if (isListenProblem(status)) {
    const canRetry = status !== 'permissionDenied' || !isPermissionBlocked;
    const canIdentify = status === 'interrupted' && hasMatchableAudio(progress);
    return (
      <ProblemView
        problem={status}
        onRetry={canRetry ? startListening : undefined}
        onIdentify={canIdentify ? identifyAudio : undefined}
      />
    );
  }
  return (
    <RecorderView
      phase={status}
      progress={progress}
      idleFooter={idleFooter}
      onStart={startListening}
      onStop={identifyAudio}
    />
  );
}

/** Everything under the header of a Listen screen. */
export function ListenContent(props: ListenContentProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <KeepAwake />}
      <CurrentView {...props} />
    </>
  );
}
