import { useNavigation } from '@react-navigation/native';
import { discoveryApi } from '@td/core/api/discovery';
import { useEffect } from 'react';
import { t } from '../i18n';
import { call } from '../services/api/client';
import { celebrate } from '../services/haptics';
import { queryClient } from '../services/queryClient';
import { onFrame } from '../services/socket';
import { refetchChanged } from '../services/socket/refetch';
import { showToast } from '../store/toast';
import { memberKey } from './useMember';

async function announceMatch(id: string, onView: () => void): Promise<void> {
  // Without the member's name there is no toast, and the badge still tells of the match.
  const member = await call(discoveryApi.member, { params: { id } }).catch(() => undefined);
  if (!member?.relation.matched) return;
  queryClient.setQueryData(memberKey(id), member);
  celebrate();
  showToast({
    message: t('likes.notice.match', { name: member.displayName }),
    tone: 'success',
    action: { label: t('likes.notice.view'), onPress: onView },
  });
}

/** Keeps likes and matches live on every screen. Mounted once. */
export function useLikeNotices(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const showMutual = (): void =>
      navigation.navigate(
        'Tabs',
        { screen: 'Likes', params: { segment: 'mutual' } },
        { pop: true },
      );

    return onFrame((frame) => {
      // Never the grid: a private member who appeared in it at this moment would be the liker.
      if (frame.type === 'like.new' || frame.type === 'match.new') refetchChanged(['likes']);
      if (frame.type === 'match.new') void announceMatch(frame.memberId, showMutual);
    });
  }, [navigation]);
}
