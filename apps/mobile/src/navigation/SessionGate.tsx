import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ErrorState } from '../components/common/ErrorState';
import { colors } from '../constants/theme';
import { MeContext, useMeQuery } from '../hooks/useMe';
import { useUnsavedFilters } from '../hooks/useUnsavedFilters';
import { t } from '../i18n';
import { useSession } from '../store/session';

/** Shows its children once it is known who, if anyone, is signed in. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const status = useSession((session) => session.status);
  if (status === 'restoring') return null;
  return status === 'signedIn' ? <AccountGate>{children}</AccountGate> : children;
}

function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const { data, error, isFetching, refetch } = useMeQuery();
  const me = useUnsavedFilters(data);
  if (me) return <MeContext value={me}>{children}</MeContext>;
  if (!isFetching) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.cream}
      style={styles.centred}
    />
  );
}

const styles = StyleSheet.create({ centred: { flex: 1 } });
