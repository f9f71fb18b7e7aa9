import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { ProfileView } from '../../components/discovery/ProfileView';
import { MemberMenu } from '../../components/safety/MemberMenu';
import { sizes } from '../../constants/theme';
import { useMember } from '../../hooks/useMember';
import { openedCard } from '../../hooks/useOpenProfile';
import { t } from '../../i18n';
import { isFailure } from '../../services/api/failure';

export function ProfileScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactNode {
  const { memberId } = route.params;
  const { data: profile, error, isPaused, refetch } = useMember(memberId);
  const member = profile ?? openedCard(memberId);

  // An id that is not one comes from a mistyped address.
  if (isFailure(error, 'unavailable', 'invalid')) {
    return (
      // Someone who has just blocked the viewer, or left, can still be reported.
      <Screen back action={member && <MemberMenu member={member} />}>
        <EmptyState
          icon="person-outline"
          title={t('discovery.profile.unavailableTitle')}
          body={t('discovery.profile.unavailableBody')}
        />
      </Screen>
    );
  }

  const stuck = !profile && (error !== null || isPaused);
  const problem = stuck ? <ErrorState error={error} onRetry={refetch} /> : null;
  if (!member) return <Screen back>{problem ?? <Skeleton style={styles.skeleton} />}</Screen>;
  return (
    <Screen layout="bleed">
      <ProfileView member={member} profile={profile} problem={problem} />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { aspectRatio: sizes.tileRatio } });
