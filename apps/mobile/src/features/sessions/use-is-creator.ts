import type { Session } from '@tune-tracker/core/api/sessions.ts';
import { useAccount } from '../account/account-context.tsx';

export function useIsCreator(session: Session): boolean {
  return useAccount().user?.id === session.createdBy;
}
