import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { failureText } from '../../services/api/failure';
import { checkConnection } from '../../services/network';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => unknown;
}

/** For a query that failed or is paused with nothing to show. It words the offline case itself. */
export function ErrorState({ error, onRetry }: Props): ReactNode {
  const online = useIsOnline();
  return (
    <EmptyState
      icon={online ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={t(online ? 'common.error.title' : 'common.offline.title')}
      body={online ? failureText(error) : t('common.offline.body')}
    >
      <Button
        look="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={online ? onRetry : checkConnection}
      />
    </EmptyState>
  );
}
