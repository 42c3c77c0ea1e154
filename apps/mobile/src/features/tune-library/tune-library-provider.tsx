import type { PropsWithChildren, ReactNode } from 'react';

export function TuneLibraryProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
