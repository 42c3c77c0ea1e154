import { ApiError } from '@tune-tracker/core/api/errors.ts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { hasErrorCode, UnreachableError } from '../api/api-client.ts';
import { useLocalization } from '../i18n/localization-context.tsx';
import { Button } from './button.tsx';
import { EmptyState } from './empty-state.tsx';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** A link with a malformed id is refused as an invalid request. */
function isNotFoundError(error: unknown): boolean {
  return (
    (error instanceof ApiError && error.statusCode === 404) ||
    hasErrorCode(error, 'INVALID_REQUEST')
  );
}

/** For a failed load with nothing cached. With cached content, use StaleDataNotice. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { formatMessage, formatError } = useLocalization();
  if (isNotFoundError(error)) {
    return (
      <EmptyState
        icon={SearchX}
        title={formatMessage('common.notFound')}
        message={formatMessage('common.notFoundHint')}
      />
    );
  }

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
