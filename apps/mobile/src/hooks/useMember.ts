import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { discoveryApi, type MemberProfile } from '@td/core/api/discovery';
import { call } from '../services/api/client';

export const memberKey = (memberId: string): string[] => ['members', 'profile', memberId];

/** A member's whole profile, with what the viewer has to do with them. */
export function useMember(memberId: string): UseQueryResult<MemberProfile> {
  return useQuery({
    queryKey: memberKey(memberId),
    queryFn: ({ signal }) => call(discoveryApi.member, { params: { id: memberId }, signal }),
  });
}
