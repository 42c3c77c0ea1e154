import { createContext, use, type ReactElement, type ReactNode } from 'react';
import type { AppAdapters } from './app-adapters.ts';

const AdaptersContext = createContext<AppAdapters | null>(null);

interface AdaptersProviderProps {
  adapters: AppAdapters;
  children: ReactNode;
}

export function AdaptersProvider({ adapters, children }: AdaptersProviderProps): ReactElement {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): AppAdapters {
  const adapters = use(AdaptersContext);
  if (adapters === null) throw new Error('useAdapters was called outside AdaptersProvider');
  return adapters;
}
