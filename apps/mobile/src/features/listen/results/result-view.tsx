import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import type { ListenResult } from './listen-result.ts';
import { MatchView } from './match-view.tsx';
import { NoMatchView } from './no-match-view.tsx';
import { useResultStore } from './result-context.ts';
import { SlideIn } from './slide-in.tsx';
import { useResultLogging, type LogDestination } from './use-result-logging.ts';

interface ResultViewProps {
  result: ListenResult;
  destination: LogDestination | null;
  onListenAgain: () => void;
}

export function ResultView({ result, destination, onListenAgain }: ResultViewProps): ReactElement {
  const { displayedIds } = useResultStore();
  const logging = useResultLogging(result, destination);
  const [bestCandidate, ...otherCandidates] = result.candidates;

  useFocusEffect(
    useCallback(() => {
      displayedIds.add(result.id);
      return () => displayedIds.delete(result.id);
    }, [displayedIds, result.id]),
  );

  return (
    <SlideIn>
      {bestCandidate ? (
        <MatchView
          bestCandidate={bestCandidate}
          otherCandidates={otherCandidates}
          isFromLibrary={result.searchScope === 'library'}
          logging={logging}
          onListenAgain={onListenAgain}
        />
      ) : (
        <NoMatchView
          searchScope={result.searchScope}
          logging={logging}
          onListenAgain={onListenAgain}
        />
      )}
    </SlideIn>
  );
}
