import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { flirtsApi, type FlirtEntry, type SeenFlirts } from '@td/core/api/flirts';
import { useEffect, useState } from 'react';
import { call } from '../services/api/client';
import { refetchInbox } from './useFlirts';
import { useIsInFront } from './useIsInFront';
import { useIsOnline } from './useIsOnline';

const markOf = ({ member, at }: FlirtEntry): string => `${member.id} ${at}`;

/**
 * Tells the server which new flirts are on the screen, which clears the badge. Their marks stay
 * until the member leaves, or they would vanish before they were read.
 */
export function useNewFlirtMarks(entries: FlirtEntry[]): (entry: FlirtEntry) => boolean {
  const [marks, setMarks] = useState<ReadonlySet<string>>(new Set());
  const unmarked = entries.filter((entry) => entry.isNew && !marks.has(markOf(entry)));
  if (unmarked.length > 0) setMarks(new Set([...marks, ...unmarked.map(markOf)]));

  const { mutate: markSeen } = useMutation({
    mutationFn: (body: SeenFlirts) => call(flirtsApi.markSeen, { body }),
    onSuccess: refetchInbox,
  });
  const canReport = [useIsFocused(), useIsInFront(), useIsOnline()].every(Boolean);
  useEffect(() => {
    const unseen = entries.filter(({ isNew }) => isNew);
    if (!canReport || !unseen[0]) return;
    markSeen({ memberIds: unseen.map(({ member }) => member.id), upTo: unseen[0].at });
  }, [entries, canReport, markSeen]);

  return (entry) => marks.has(markOf(entry));
}
