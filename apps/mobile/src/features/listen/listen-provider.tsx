import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { useIsOnline } from '../../api/api-context.tsx';
import { useAccount } from '../account/account-context.tsx';
import { isPendingResult } from './results/listen-result.ts';
import { NameOfferSheet } from './results/name-offer-sheet.tsx';
import { PendingResultRetry } from './results/pending-result-retry.tsx';
import { ResultStoreContext, useListenResults } from './results/result-context.ts';
import { ListenResultStore } from './results/result-store.ts';

/** Retries the pending results one at a time, and then offers all the names found at once. */
function LateMatches(): ReactNode {
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const results = useListenResults();

  const pendingResult = results.find(isPendingResult);
  if (pendingResult && isOnline) {
    return <PendingResultRetry key={pendingResult.id} result={pendingResult} />;
  }
  if (user === null) return null;

  const matchedResults = results.filter(
    ({ shouldOfferName, candidates }) => shouldOfferName && candidates.length > 0,
  );
  const nightIds = new Set(matchedResults.flatMap(({ loggedEntry }) => loggedEntry?.nightId ?? []));
  return [...nightIds].map((nightId) => (
    <NameOfferSheet
      key={nightId}
      nightId={nightId}
      userId={user.id}
      results={matchedResults.filter(({ loggedEntry }) => loggedEntry?.nightId === nightId)}
    />
  ));
}

/** Keeps Listen's results, and follows up the pending ones whichever screen is open. */
export function ListenProvider({ children }: PropsWithChildren): ReactElement {
  const { monitoring } = useAdapters();
  const [store] = useState(() => new ListenResultStore(AsyncStorage, monitoring.captureError));
  return (
    <ResultStoreContext value={store}>
      {children}
      <LateMatches />
    </ResultStoreContext>
  );
}
