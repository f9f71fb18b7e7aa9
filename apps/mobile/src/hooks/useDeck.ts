import type { Card } from '@td/core/api/shapes';
import { useEffect, useState } from 'react';
import { prefetchPhoto } from '../services/photos';
import { clearReturnedCards, useSwipes } from '../store/swipes';
import { useSearch } from './useFilters';
import { useNearbyMembers } from './useNearbyMembers';
import type { Paged } from './usePagedQuery';

const CARDS_AHEAD = 15;
const PHOTOS_AHEAD = 6;

/** Quick Match's cards, the top one first, with the next ones and their photos loaded ahead. */
export function useDeck(): Paged<Card> {
  const list = useNearbyMembers();
  const { key } = useSearch();
  const returned = useSwipes((swipes) => swipes.returned);
  useEffect(() => {
    clearReturnedCards();
  }, [key]);

  // A refresh may reorder the list, and must not swap the card under the member's thumb.
  const [top, setTop] = useState<{ id?: string; key: string }>({ key });
  const held = list.items.filter(({ id }) => top.key === key && id === top.id);
  const items = [
    ...new Map([...returned, ...held, ...list.items].map((card) => [card.id, card])).values(),
  ];
  if (items[0]?.id !== top.id || key !== top.key) setTop({ id: items[0]?.id, key });

  const runningLow = items.length < CARDS_AHEAD && list.nextPage === 'available';
  useEffect(() => {
    if (runningLow) list.loadMore();
  });
  useEffect(() => {
    for (const { photo } of items.slice(0, PHOTOS_AHEAD)) if (photo) prefetchPhoto(photo.url);
  });

  return { ...list, items };
}
