import { useNavigation } from '@react-navigation/native';
import type { Card } from '@td/core/api/shapes';
import { queryClient } from '../services/queryClient';

const cardKey = (memberId: string): string[] => ['members', 'card', memberId];

/** The card that a profile was opened from, to show while the rest loads. */
export function openedCard(memberId: string): Card | undefined {
  return queryClient.getQueryData(cardKey(memberId));
}

export function useOpenProfile(): (member: Card) => void {
  const navigation = useNavigation();
  return (member) => {
    // Not a route parameter, which would put the member's name in the browser's history.
    queryClient.setQueryData(cardKey(member.id), member);
    navigation.navigate('Profile', { memberId: member.id });
  };
}
