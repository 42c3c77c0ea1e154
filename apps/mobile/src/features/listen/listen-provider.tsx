import type { PropsWithChildren, ReactNode } from 'react';

export function ListenProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
