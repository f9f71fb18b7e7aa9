import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useLikeList } from '../../hooks/useLikes';
import { useServerNow } from '../../hooks/useServerNow';
import { t } from '../../i18n';
import { likeFacts } from '../../i18n/likes';
import { PagedList } from '../common/PagedList';
import { MemberTile, MemberTileSkeleton } from '../members/MemberTile';
import { NoLikes } from './NoLikes';
import type { SegmentProps } from './SegmentPane';

export function ILiked({ isShowing }: SegmentProps): ReactNode {
  const list = useLikeList('i_liked', { isShowing });
  const now = useServerNow(millisecondsInMinute);
  return (
    <PagedList
      list={list}
      columns={2}
      renderItem={(like) => (
        <MemberTile
          member={like.member}
          detail={likeFacts(like, now)}
          mark={like.mutual ? t('likes.segment.mutual') : undefined}
        />
      )}
      skeleton={<MemberTileSkeleton />}
      empty={<NoLikes segment="i_liked" />}
    />
  );
}
