import { createContext, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from '../hooks/use-required-context.ts';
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
  return useRequiredContext(AdaptersContext, 'AdaptersProvider');
}
