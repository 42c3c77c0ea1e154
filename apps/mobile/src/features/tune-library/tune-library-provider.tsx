import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { useRequiredContext } from '../../hooks/use-required-context.ts';
import type { LibraryStatus } from './library-reader.ts';
import { TuneLibrary } from './tune-library.ts';
import { useLibraryRefresh, type LibraryRefresh } from './use-library-refresh.ts';

interface TuneLibraryStatus extends LibraryRefresh {
  /** Null while nothing is saved. */
  status: LibraryStatus | null;
}

const TuneLibraryContext = createContext<TuneLibrary | null>(null);
const TuneLibraryStatusContext = createContext<TuneLibraryStatus | null>(null);

export function TuneLibraryProvider({ children }: PropsWithChildren): ReactElement {
  const { sqlite, monitoring } = useAdapters();
  const [library] = useState(() => new TuneLibrary(sqlite));
  const [status, setStatus] = useState<LibraryStatus | null>(null);
  const libraryRefresh = useLibraryRefresh(library);

  useEffect(() => {
    library.readStatus().then(setStatus, monitoring.captureError);
  }, [library, monitoring, libraryRefresh]);

  const libraryStatus = useMemo(() => ({ ...libraryRefresh, status }), [libraryRefresh, status]);
  return (
    <TuneLibraryContext value={library}>
      <TuneLibraryStatusContext value={libraryStatus}>{children}</TuneLibraryStatusContext>
    </TuneLibraryContext>
  );
}

export function useTuneLibrary(): TuneLibrary {
  return useRequiredContext(TuneLibraryContext, 'TuneLibraryProvider');
}

export function useTuneLibraryStatus(): TuneLibraryStatus {
  return useRequiredContext(TuneLibraryStatusContext, 'TuneLibraryProvider');
}
