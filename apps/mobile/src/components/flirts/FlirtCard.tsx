import type { FlirtBox, FlirtEntry } from '@td/core/api/flirts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useEntitlement } from '../../hooks/useEntitlement';
import { dismissFlirt } from '../../hooks/useFlirts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSwipe } from '../../hooks/useSwipe';
import { t } from '../../i18n';
import { bandText, joinFacts } from '../../i18n/members';
import { timeAgo } from '../../i18n/time';
import { useSwipes } from '../../store/swipes';
import { ChatButton } from '../chat/ChatButton';
import { IconButton } from '../common/IconButton';
import { Tag } from '../common/Tag';
import { MemberRow } from '../members/MemberRow';
import { MemberMenu } from '../safety/MemberMenu';
import { FlirtButton } from './FlirtButton';
import { GESTURE_ICONS } from './gestures';

interface Props {
  entry: FlirtEntry;
  box: FlirtBox;
  isNew: boolean;
  now: Date;
}

export function FlirtCard({ entry, box, isNew, now }: Props): ReactNode {
  const { member, kind, at, count } = entry;
  return (
    <MemberRow
      member={member}
      mark={isNew ? t('flirts.entry.new') : undefined}
      highlightIcon={GESTURE_ICONS[kind]}
      highlight={t(`flirts.did.${box}.${kind}`)}
      detail={joinFacts(
        bandText(member.distanceBand),
        timeAgo(at, now),
        count > 1 && t('flirts.entry.count', { count }),
      )}
      trailing={
        box === 'received' ? <Like entry={entry} /> : <FlirtButton member={member} look="icon" />
      }
    >
      {box === 'received' && <Replies entry={entry} />}
    </MemberRow>
  );
}

function Like({ entry: { member, liked, matched } }: Pick<Props, 'entry'>): ReactNode {
  const swipe = useSwipe();
  const online = useIsOnline();
  const justLiked = useSwipes(({ decisions }) => decisions[member.id] === 'like');
  if (matched) return <Tag label={t('flirts.entry.mutual')} />;
  if (liked || justLiked) return <Tag tone="teal" label={t('flirts.entry.liked')} />;
  return (
    <IconButton
      look="primary"
      icon="heart"
      label={t('flirts.entry.like', { name: member.displayName })}
      disabled={!online}
      onPress={() => void swipe(member, 'like')}
    />
  );
}

function Replies({ entry: { member, matched } }: Pick<Props, 'entry'>): ReactNode {
  const { vip } = useEntitlement();
  const online = useIsOnline();
  return (
    <View style={styles.replies}>
      <View style={styles.grow}>
        <FlirtButton member={member} look="reply" />
      </View>
      <View style={styles.icons}>
        {vip && <ChatButton member={member} look="icon" />}
        <IconButton
          look="neutral"
          icon="close"
          label={t('flirts.entry.dismiss', { name: member.displayName })}
          disabled={!online}
          onPress={() => void dismissFlirt(member)}
        />
        <MemberMenu member={member} matched={matched} look="neutral" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  replies: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  // On a small phone the round buttons drop to a line of their own.
  grow: { flexGrow: 1, flexBasis: '50%' },
  icons: { flexDirection: 'row', gap: space.sm },
});
