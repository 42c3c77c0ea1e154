import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { UnreachableError } from '../api/api-client.ts';
import { useLocalization } from '../i18n/localization-context.tsx';
import { Button } from './button.tsx';
import { EmptyState } from './empty-state.tsx';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** For a failed load with nothing cached. With cached content, use StaleDataNotice. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { formatMessage, formatError } = useLocalization();
  const isOffline = error instanceof UnreachableError;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      title={formatMessage(isOffline ? 'common.offline' : 'common.loadFailed')}
      message={formatError(error)}
    >
      <Button
        tone="accent"
        icon={RotateCw}
        label={formatMessage('common.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
