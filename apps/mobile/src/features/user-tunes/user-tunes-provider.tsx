import type { PropsWithChildren, ReactNode } from 'react';

export function UserTunesProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
