import type { LikeItem } from '@td/core/api/likes';
import type { Decision } from '@td/core/rules/likes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { likeFacts } from '../../i18n/likes';
import { IconButton } from '../common/IconButton';
import { MemberTile } from '../members/MemberTile';

interface Props {
  like: LikeItem;
  isNew: boolean;
  now: Date;
  onAnswer: (decision: Decision) => void;
}

export function LikerTile({ like, isNew, now, onAnswer }: Props): ReactNode {
  const online = useIsOnline();
  const { member, passed } = like;
  const name = member.displayName;
  const newMark = isNew ? t('likes.tile.new') : undefined;
  return (
    <View>
      <MemberTile
        member={member}
        detail={likeFacts(like, now)}
        mark={passed ? t('likes.tile.passed') : newMark}
      />
      <View style={styles.answers}>
        <IconButton
          look="neutral"
          icon="close"
          label={t(passed ? 'likes.tile.dismiss' : 'likes.tile.pass', { name })}
          disabled={!online}
          onPress={() => onAnswer('pass')}
        />
        <IconButton
          look="primary"
          icon="heart"
          label={t('likes.tile.likeBack', { name })}
          disabled={!online}
          onPress={() => onAnswer('like')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answers: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
