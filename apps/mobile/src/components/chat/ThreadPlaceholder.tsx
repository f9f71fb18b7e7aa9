import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, sizes, space } from '../../constants/theme';
import type { ThreadState } from '../../hooks/useThread';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';

/** What stands in the place of a history that is loading, out of reach or empty. */
export function ThreadPlaceholder({ thread }: { thread: ThreadState }): ReactNode {
  const { status, conversation, bubbles } = thread;
  if (status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
        <Skeleton style={styles.bubble} />
        <Skeleton style={[styles.bubble, styles.mine]} />
        <Skeleton style={styles.bubble} />
      </View>
    );
  }
  if (bubbles.length > 0) {
    if (status === 'ready') return null;
    // The unsent messages need the room.
    return (
      <View style={styles.line}>
        <Text preset="label" color="textSoft" centered>
          {t(
            status === 'failed'
              ? 'chat.conversation.notLoaded'
              : 'chat.conversation.unavailable.title',
          )}
        </Text>
        {status === 'failed' && (
          <Button look="link" label={t('common.retry')} onPress={thread.retry} />
        )}
      </View>
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.notice}>
      {status === 'failed' && <ErrorState error={thread.error} onRetry={thread.retry} />}
      {status === 'unavailable' && (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.conversation.unavailable.title')}
          body={t('chat.conversation.unavailable.body')}
        />
      )}
      {status === 'ready' && conversation && conversation.chat !== 'closed' && (
        <EmptyState
          icon="hand-left-outline"
          title={t('chat.conversation.start.title', { name: conversation.member.displayName })}
          body={t('chat.conversation.start.body')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'flex-end', gap: space.sm, paddingHorizontal: sizes.gutter },
  bubble: { width: '60%', height: sizes.control, borderRadius: radius.xl },
  mine: { alignSelf: 'flex-end' },
  line: { padding: sizes.gutter },
  notice: { flexGrow: 1, paddingHorizontal: sizes.gutter },
});
