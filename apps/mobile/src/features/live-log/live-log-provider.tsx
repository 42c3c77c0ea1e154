import type { PropsWithChildren, ReactNode } from 'react';

export function LiveLogProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
