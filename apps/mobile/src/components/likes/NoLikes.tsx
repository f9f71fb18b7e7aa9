import { useNavigation } from '@react-navigation/native';
import type { LikeSegment } from '@td/core/rules/likes';
import type { ReactNode } from 'react';
import { useOwnProfile } from '../../hooks/useMe';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { CompletenessCard } from '../profile/CompletenessCard';

const ICONS = {
  liked_me: 'heart-outline',
  i_liked: 'search-outline',
  mutual: 'people-outline',
} as const;

export function NoLikes({ segment }: { segment: LikeSegment }): ReactNode {
  return (
    <EmptyState
      icon={ICONS[segment]}
      title={t(`likes.empty.${segment}.title`)}
      body={t(`likes.empty.${segment}.body`)}
    >
      <NextStep segment={segment} />
    </EmptyState>
  );
}

function NextStep({ segment }: { segment: LikeSegment }): ReactNode {
  const navigation = useNavigation();
  const { completeness } = useOwnProfile();

  if (segment === 'liked_me' && completeness < 100) {
    return <CompletenessCard onEdit={() => navigation.navigate('EditProfile')} />;
  }
  return segment === 'i_liked' ? (
    <Button
      icon="grid"
      label={t('likes.empty.browse')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Matches' })}
    />
  ) : (
    <Button
      icon="albums"
      label={t('likes.empty.quickMatch')}
      onPress={() => navigation.navigate('QuickMatch')}
    />
  );
}
