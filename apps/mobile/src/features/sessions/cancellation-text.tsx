import type { Session } from '@tune-tracker/core/api/sessions.ts';
import type { ReactElement } from 'react';
import { Text } from '../../components/text.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { listImminentCancellations, type SessionTiming } from './session-timing.ts';

interface CancellationTextProps {
  session: Session;
  timing: SessionTiming | null;
}

/** Renders nothing unless a date before the next occurrence is cancelled. */
export function CancellationText({ session, timing }: CancellationTextProps): ReactElement | null {
  const { formatMessage, formatDate } = useLocalization();
  const cancelledDates = listImminentCancellations(session, timing);
  if (cancelledDates.length === 0) return null;

  const dates = cancelledDates.map((date) => formatDate(date, 'short')).join(', ');
  return (
    <Text variant="captionStrong" color="danger">
      {formatMessage('sessions.cancelledDates', { dates })}
    </Text>
  );
}
