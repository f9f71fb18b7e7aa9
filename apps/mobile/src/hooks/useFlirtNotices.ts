import { useNavigation } from '@react-navigation/native';
import { discoveryApi } from '@td/core/api/discovery';
import { useEffect } from 'react';
import { t } from '../i18n';
import { call } from '../services/api/client';
import { queryClient } from '../services/queryClient';
import { onFrame } from '../services/socket';
import { showToast } from '../store/toast';
import { useFlirtQuotaRefresh } from './useFlirtQuota';
import { refetchInbox } from './useFlirts';
import { memberKey } from './useMember';

/** The notice names only an id, so the sender is fetched under the rule of who sees whom. */
async function announceFlirt(id: string, onView: () => void): Promise<void> {
  // Without the sender there is no toast, and the badge still tells of the flirt.
  const sender = await call(discoveryApi.member, { params: { id } }).catch(() => undefined);
  if (!sender?.relation.flirtedMe) return;
  queryClient.setQueryData(memberKey(id), sender);
  const did = t(`flirts.did.received.${sender.relation.flirtedMe.kind}`);
  showToast({
    message: t('flirts.named', { name: sender.displayName, did }),
    tone: 'flirt',
    action: { label: t('flirts.view'), onPress: onView },
  });
}

/** Keeps flirts live on every screen. Mounted once. */
export function useFlirtNotices(): void {
  const navigation = useNavigation();
  useFlirtQuotaRefresh();
  useEffect(
    () =>
      onFrame((frame) => {
        if (frame.type !== 'flirt.new' && frame.type !== 'match.new') return;
        refetchInbox();
        if (frame.type === 'flirt.new') {
          void announceFlirt(frame.memberId, () => navigation.navigate('Flirts'));
        }
      }),
    [navigation],
  );
}
