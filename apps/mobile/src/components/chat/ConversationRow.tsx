import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@td/core/api/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { t } from '../../i18n';
import { partnerName } from '../../i18n/chat';
import { timeAgo } from '../../i18n/time';
import { serverNow } from '../../services/api/clock';
import { useOutbox } from '../../store/outbox';
import { Badge } from '../common/Badge';
import { GlassCard } from '../common/GlassCard';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PartnerAvatar } from './PartnerAvatar';

function lastWords({ lastMessage, member }: Conversation): string {
  if (!lastMessage) return t('chat.row.start');
  const { senderId, body } = lastMessage;
  return senderId === member.id ? body : t('chat.row.yours', { body });
}

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const navigation = useNavigation();
  const { id, member, lastMessageAt, unreadCount } = conversation;
  const unsent = useOutbox(({ messages }) =>
    messages.find(({ conversationId, state }) => conversationId === id && state !== 'sent'),
  );
  const hasFailed = unsent !== undefined && unsent.state !== 'pending';
  const isUnread = unreadCount > 0;

  const name = partnerName(member);
  const time = lastMessageAt && timeAgo(lastMessageAt, serverNow());
  const preview = unsent
    ? t(hasFailed ? 'chat.row.failed' : 'chat.row.pending', { body: unsent.body })
    : lastWords(conversation);
  const spoken = [name, isUnread && t('chat.row.unread', { count: unreadCount }), preview, time];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    >
      <GlassCard style={styles.card}>
        <PartnerAvatar member={member} />
        <View style={styles.words}>
          <View style={styles.line}>
            <Text preset="strong" numberOfLines={1} style={styles.grow}>
              {name}
            </Text>
            <Text preset="caption" color={isUnread ? 'cream' : 'textMuted'} style={styles.time}>
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            <Text
              preset={isUnread ? 'label' : 'small'}
              color={hasFailed ? 'danger' : isUnread ? 'cream' : 'textSoft'}
              numberOfLines={1}
              style={styles.grow}
            >
              {preview}
            </Text>
            <Badge count={unreadCount} />
          </View>
        </View>
      </GlassCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.lg,
    borderRadius: radius.xl,
  },
  words: { flex: 1, gap: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  time: { maxWidth: '45%', textAlign: 'right' },
});
