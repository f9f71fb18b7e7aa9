import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';

export function LikesScreen(
  _props: StaticScreenProps<{ segment?: 'liked_me' | 'i_liked' | 'mutual' } | undefined>,
): ReactNode {
  return <Screen title="Likes" />;
}
