import { useQuery } from '@tanstack/react-query';
import { flirtsApi, type FlirtBox, type FlirtEntry, type FlirtSummary } from '@td/core/api/flirts';
import type { Card, Page } from '@td/core/api/shapes';
import { t } from '../i18n';
import { call } from '../services/api/client';
import { queryClient } from '../services/queryClient';
import { refetchChanged } from '../services/socket/refetch';
import { showFailure, showToast } from '../store/toast';
import { editPages, usePagedQuery, type Paged } from './usePagedQuery';

const boxKey = (box: FlirtBox): string[] => ['flirts', 'box', box];
const SUMMARY_KEY = ['flirts', 'summary'];
const keyOf = ({ member }: FlirtEntry): string => member.id;

export function useFlirtBox(box: FlirtBox): Paged<FlirtEntry> {
  return usePagedQuery<Page<FlirtEntry>>({
    queryKey: boxKey(box),
    fetchPage: (cursor, signal) => call(flirtsApi.list, { query: { box, cursor }, signal }),
    keyOf,
  });
}

export function useFlirtSummary(): FlirtSummary | undefined {
  return useQuery({
    queryKey: SUMMARY_KEY,
    queryFn: ({ signal }) => call(flirtsApi.summary, { signal }),
  }).data;
}

/** For what another member did, which cannot have changed the quota. */
export function refetchInbox(): void {
  refetchChanged(SUMMARY_KEY);
  refetchChanged(boxKey('received'));
}

async function setDismissed(memberId: string, dismissed: boolean): Promise<boolean> {
  try {
    await call(flirtsApi.setDismissed, { params: { memberId }, body: { dismissed } });
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  } finally {
    refetchInbox();
  }
}

/** Takes the row away at once, and offers it back in case the tap was a slip. */
export async function dismissFlirt({ id, displayName }: Card): Promise<void> {
  await queryClient.cancelQueries({ queryKey: boxKey('received') });
  editPages<Page<FlirtEntry>>(boxKey('received'), (page) => ({
    ...page,
    items: page.items.filter(({ member }) => member.id !== id),
  }));
  if (!(await setDismissed(id, true))) return;
  showToast({
    message: t('flirts.entry.dismissed', { name: displayName }),
    action: { label: t('flirts.entry.undo'), onPress: () => void setDismissed(id, false) },
  });
}
