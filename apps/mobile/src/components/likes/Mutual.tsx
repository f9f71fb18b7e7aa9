import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLikeList } from '../../hooks/useLikes';
import { useMarkSeen, useNewMarks } from '../../hooks/useNewLikes';
import { useServerNow } from '../../hooks/useServerNow';
import { t } from '../../i18n';
import { likeFacts } from '../../i18n/likes';
import { ChatButton } from '../chat/ChatButton';
import { PagedList } from '../common/PagedList';
import { FlirtButton } from '../flirts/FlirtButton';
import { MemberRow, MemberRowSkeleton } from '../members/MemberRow';
import { MemberMenu } from '../safety/MemberMenu';
import { NoLikes } from './NoLikes';
import type { SegmentProps } from './SegmentPane';

export function Mutual({ isShowing }: SegmentProps): ReactNode {
  const list = useLikeList('mutual', { isShowing });
  const isNew = useNewMarks(list.firstPage);
  useMarkSeen('mutual', list.firstPage, { isShowing });
  const now = useServerNow(millisecondsInMinute);

  return (
    <PagedList
      list={list}
      renderItem={(match) => (
        <MemberRow
          member={match.member}
          highlight={isNew(match) ? t('likes.newMatch') : undefined}
          detail={likeFacts(match, now)}
          trailing={<MemberMenu member={match.member} matched look="plain" />}
        >
          <View style={styles.actions}>
            <View style={styles.action}>
              <ChatButton member={match.member} look="bar" />
            </View>
            <View style={styles.action}>
              <FlirtButton member={match.member} look="bar" />
            </View>
          </View>
        </MemberRow>
      )}
      skeleton={<MemberRowSkeleton />}
      empty={<NoLikes segment="mutual" />}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1 },
});
