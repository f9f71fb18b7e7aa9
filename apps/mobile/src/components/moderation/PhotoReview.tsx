import { moderationApi, type Person, type PhotoVerdict } from '@td/core/api/moderation';
import type { Photo } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useDecision } from '../../hooks/useModeration';
import { t } from '../../i18n';
import { joinFacts } from '../../i18n/members';
import { personName } from '../../i18n/people';
import { timeAgo } from '../../i18n/time';
import { serverNow } from '../../services/api/clock';
import { confirm } from '../../store/dialog';
import { showFailure } from '../../store/toast';
import { Button } from '../common/Button';
import { GlassCard } from '../common/GlassCard';
import { Text } from '../common/Text';
import { MemberPhoto } from '../members/MemberPhoto';

interface Props {
  photo: Photo;
  owner: Person;
  /** Given in the photo queue. Without it the photo can only be rejected. */
  waitingSince?: string;
  style?: StyleProp<ViewStyle>;
}

export function PhotoReview({ photo, owner, waitingSince, style }: Props): ReactNode {
  const review = useDecision(moderationApi.reviewPhoto);
  const name = personName(owner);
  const underWay = review.isPending ? review.variables.body.status : undefined;

  const decide = (status: PhotoVerdict): void =>
    review.mutate({ params: { key: photo.key }, body: { status } }, { onError: showFailure });

  async function reject(): Promise<void> {
    const confirmed = await confirm({
      icon: 'trash-outline',
      title: t('moderation.photos.rejectTitle'),
      message: t('moderation.photos.rejectMessage'),
      confirmLabel: t('moderation.photos.reject'),
      destructive: true,
    });
    if (confirmed) decide('rejected');
  }

  return (
    <GlassCard style={[styles.card, style]}>
      <MemberPhoto
        full
        fit="contain"
        photo={photo}
        name={name}
        label={t('common.member.photoOf', { name })}
        style={styles.photo}
      />
      {waitingSince !== undefined && (
        <Text preset="label" numberOfLines={1}>
          {joinFacts(name, timeAgo(waitingSince, serverNow()))}
        </Text>
      )}
      <View style={styles.verdicts}>
        <Button
          compact
          look="secondary"
          label={t('moderation.photos.reject')}
          aria-label={t('moderation.photos.rejectName', { name })}
          busy={underWay === 'rejected'}
          onPress={() => void reject()}
          style={styles.verdict}
        />
        {waitingSince !== undefined && (
          <Button
            compact
            label={t('moderation.photos.approve')}
            aria-label={t('moderation.photos.approveName', { name })}
            busy={underWay === 'approved'}
            onPress={() => decide('approved')}
            style={styles.verdict}
          />
        )}
      </View>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md },
  photo: { aspectRatio: 1, borderRadius: radius.md },
  verdicts: { flexDirection: 'row', gap: space.sm },
  verdict: { flex: 1 },
});
