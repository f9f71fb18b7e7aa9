import type { Relation } from '@td/core/api/discovery';
import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSwipe } from '../../hooks/useSwipe';
import { t } from '../../i18n';
import { ChatButton } from '../chat/ChatButton';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { FlirtButton } from '../flirts/FlirtButton';

interface Props extends Pick<Relation, 'swipe' | 'matched'> {
  member: Card;
}

export function ProfileActions({ member, swipe: decision, matched }: Props): ReactNode {
  const swipe = useSwipe();
  const online = useIsOnline();

  return (
    <View style={styles.bar}>
      {decision === 'like' ? (
        <View role="status" style={[styles.action, styles.liked]}>
          <Icon name={matched ? 'heart-circle' : 'checkmark'} size="sm" color="teal" />
          <Text preset="label" color="teal">
            {t(matched ? 'discovery.swipe.matched' : 'discovery.swipe.liked')}
          </Text>
        </View>
      ) : (
        <Button
          compact
          icon="heart"
          label={t('discovery.swipe.like')}
          disabled={!online}
          onPress={() => void swipe(member, 'like')}
          style={styles.action}
        />
      )}
      <View style={styles.action}>
        <FlirtButton member={member} look="bar" />
      </View>
      <ChatButton member={member} look="icon" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  action: { flexGrow: 1, minWidth: sizes.disc.lg - space.sm },
  liked: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.tealWash,
  },
});
