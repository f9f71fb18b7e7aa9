import type { ReactNode } from 'react';
import type { LikeList } from '../../hooks/useLikes';
import { t } from '../../i18n';
import { VipOffer } from '../billing/VipOffer';
import { PagedList } from '../common/PagedList';
import { MemberTileSkeleton } from '../members/MemberTile';
import { HiddenLikeTile } from './HiddenLikeTile';
import { NoLikes } from './NoLikes';

const COLUMNS = 2;
const MAX_TILES = 6;

type Cell = number | 'offer';

/** The offer follows the first row, where it is in view on any phone. */
function cellsFor(count: number): Cell[] {
  const places = Array.from({ length: Math.min(count, MAX_TILES) }, (_, place) => place);
  return count === 0 ? [] : [...places.slice(0, COLUMNS), 'offer', ...places.slice(COLUMNS)];
}

/** Liked me for a free member, drawn from the count alone. */
export function HiddenLikes({ list }: { list: LikeList }): ReactNode {
  const count = list.firstPage?.count ?? 0;
  return (
    <PagedList<Cell>
      list={{ ...list, items: cellsFor(count), keyOf: String, nextPage: 'none' }}
      columns={COLUMNS}
      kindOf={(cell) => typeof cell}
      isWide={(cell) => cell === 'offer'}
      renderItem={(cell) =>
        cell === 'offer' ? (
          <VipOffer
            perk="likes"
            title={t('likes.locked.title')}
            body={t('likes.locked.body')}
            action={t('billing.seePlans')}
          />
        ) : (
          <HiddenLikeTile place={cell} more={cell === MAX_TILES - 1 ? count - MAX_TILES : 0} />
        )
      }
      skeleton={<MemberTileSkeleton />}
      empty={<NoLikes segment="liked_me" />}
    />
  );
}
