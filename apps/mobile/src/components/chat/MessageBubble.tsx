import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { t } from '../../i18n';
import { clockText, dayText } from '../../i18n/chat';
import { serverNow } from '../../services/api/clock';
import type { Bubble } from '../../services/chat/thread';
import { dropFromOutbox, sendMessage } from '../../store/outbox';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { InlineError } from '../common/InlineError';
import { Text } from '../common/Text';

const TICKS = {
  pending: { name: 'time-outline', color: 'text' },
  sent: { name: 'checkmark', color: 'text' },
  read: { name: 'checkmark-done', color: 'online' },
} as const;

interface Props extends Omit<Bubble, 'key'> {
  conversationId: string;
  partnerName: string;
}

export const MessageBubble = memo(function MessageBubble(props: Props): ReactNode {
  const { conversationId, partnerName, clientId, body, createdAt, state, startsDay } = props;
  const isMine = state !== 'received';
  const tick = state === 'pending' || state === 'sent' || state === 'read' ? state : undefined;
  const failure = state === 'forbidden' || state === 'unavailable' || state === 'invalid';
  const time = clockText(createdAt);
  const spoken = [
    t('chat.message.spoken', { sender: isMine ? t('chat.message.you') : partnerName, body }),
    time,
    tick && t(`chat.message.status.${tick}`),
  ];

  return (
    <View style={[styles.row, isMine && styles.mineRow]}>
      {startsDay && (
        <Text preset="caption" color="textMuted" centered style={styles.day}>
          {dayText(createdAt, serverNow())}
        </Text>
      )}
      <View
        accessible
        role="article"
        aria-label={spoken.filter(Boolean).join(', ')}
        style={[styles.bubble, isMine ? styles.mine : styles.theirs, failure && styles.failed]}
      >
        <Text selectable>{body}</Text>
        <View style={styles.facts}>
          <Text preset="caption" color={isMine ? 'text' : 'textSoft'}>
            {state === 'pending' ? t('chat.message.status.pending') : time}
          </Text>
          {tick && <Icon {...TICKS[tick]} size="xs" />}
        </View>
      </View>
      {failure && (
        <>
          <InlineError message={t(`chat.message.failure.${state}`)} />
          <View style={styles.actions}>
            <Button
              look="link"
              compact
              label={t('chat.message.discard')}
              onPress={() => dropFromOutbox(clientId)}
            />
            <Button
              look="link"
              compact
              label={t('chat.message.retry')}
              onPress={() => sendMessage(conversationId, body, clientId)}
            />
          </View>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: space.xs, paddingVertical: space.xs },
  mineRow: { alignItems: 'flex-end' },
  day: { alignSelf: 'stretch', paddingVertical: space.sm },
  bubble: {
    maxWidth: '80%',
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    borderWidth: 1,
    // A tower of accents must not spill over other messages.
    overflow: 'hidden',
  },
  mine: {
    borderBottomRightRadius: radius.sm,
    borderColor: colors.tealDark,
    backgroundColor: colors.tealDark,
  },
  theirs: {
    borderBottomLeftRadius: radius.sm,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerWash },
  facts: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
