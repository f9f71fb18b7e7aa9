import type { LikeSort } from '@td/core/rules/likes';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useAnswerLike } from '../../hooks/useAnswerLike';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useLikeList } from '../../hooks/useLikes';
import { useMarkSeen, useNewMarks } from '../../hooks/useNewLikes';
import { useServerNow } from '../../hooks/useServerNow';
import { PagedList } from '../common/PagedList';
import { MemberTileSkeleton } from '../members/MemberTile';
import { HiddenLikes } from './HiddenLikes';
import { LikerTile } from './LikerTile';
import { NoLikes } from './NoLikes';
import type { SegmentProps } from './SegmentPane';

export function LikedMe({ isShowing, sort }: SegmentProps & { sort: LikeSort }): ReactNode {
  const { vip } = useEntitlement();
  const list = useLikeList('liked_me', { isShowing, sort });
  const isNew = useNewMarks(list.firstPage);
  useMarkSeen('liked_me', list.firstPage, { isShowing, newestFirst: sort === 'newest' });
  const { answer, answering } = useAnswerLike();
  const now = useServerNow(millisecondsInMinute);

  // When VIP ends the faces go at once; after a purchase the art stays until they have loaded.
  if (!vip || list.firstPage?.locked) return <HiddenLikes list={list} />;

  return (
    <PagedList
      // Another order starts from the top.
      key={sort}
      list={{ ...list, items: list.items.filter(({ member }) => !answering.includes(member.id)) }}
      columns={2}
      renderItem={(like) => (
        <LikerTile
          like={like}
          isNew={isNew(like)}
          now={now}
          onAnswer={(decision) => answer(like.member, decision)}
        />
      )}
      skeleton={<MemberTileSkeleton />}
      empty={<NoLikes segment="liked_me" />}
    />
  );
}
