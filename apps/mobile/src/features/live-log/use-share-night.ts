import type { Night } from '@tune-tracker/core/api/nights.ts';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { showErrorToast } from '../../components/toast.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { useSessionQuery } from '../sessions/session-queries.ts';
import { formatNightAsText } from './night-text.ts';

/** Returns a function that opens the share sheet with `night` as plain text. */
export function useShareNight(night: Night): () => void {
  const localization = useLocalization();
  const { fileSharing } = useAdapters();
  const { data: session } = useSessionQuery(night.sessionId);
  return function shareNight() {
    fileSharing
      .shareText(formatNightAsText(localization, night, session?.name))
      .catch(showErrorToast);
  };
}
