import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { discoveryApi, type MemberProfile } from '@td/core/api/discovery';
import { call } from '../services/api/client';
import { isFailure } from '../services/api/failure';
import { forgetMember } from './forgetMember';

export const memberKey = (memberId: string): string[] => ['members', 'profile', memberId];

async function fetchMember(id: string, signal: AbortSignal): Promise<MemberProfile> {
  try {
    return await call(discoveryApi.member, { params: { id }, signal });
  } catch (error) {
    if (isFailure(error, 'unavailable')) forgetMember(id);
    throw error;
  }
}

/** A member's whole profile, with what the viewer has to do with them. */
export function useMember(memberId: string): UseQueryResult<MemberProfile> {
  return useQuery({
    queryKey: memberKey(memberId),
    queryFn: ({ signal }) => fetchMember(memberId, signal),
  });
}
