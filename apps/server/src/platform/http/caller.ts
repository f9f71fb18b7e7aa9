import type { Access } from '@td/core/api/route';
import type { Entitlement } from '@td/core/rules/entitlement';
import type { Identity } from '@td/core/rules/identity';
import type { Cell } from '@td/core/rules/place';
import { Refusal } from '../refusal';

interface Account {
  id: string;
  sessionId: string;
  role: 'member' | 'moderator';
  status: 'active' | 'suspended';
  entitlement: Entitlement;
}

/** An onboarded account, with the parts of its profile that decide what it sees. */
export interface Member extends Account, Cell {
  onboarded: true;
  genderIdentity: Identity;
  interestedIn: Identity[];
  filterAgeMin: number;
  filterAgeMax: number;
  filterDistanceKm: number;
  filterIdentities: Identity[] | null;
}

export type Caller = Member | (Account & { onboarded: false });

/** It may wait for a turn, and then refuses a client that has left meanwhile. */
export type Authenticate = (accessToken: string, hasLeft: () => boolean) => Promise<Caller>;

/** Throws the refusal for a caller who lacks this access. */
export function requireAccess(caller: Caller, access: Access): void {
  if (access === 'public' || access === 'signedIn') return;
  if (caller.status === 'suspended') throw new Refusal('suspended', 'This account is suspended.');
  if (access === 'moderator' && caller.role !== 'moderator') {
    throw new Refusal('forbidden', 'Only moderators can do this.');
  }
  if (access === 'member' && !caller.onboarded) {
    throw new Refusal('onboarding_required', 'Finish setting up your profile first.');
  }
}

export function requireVip(caller: Caller): void {
  if (!caller.entitlement.vip) throw new Refusal('vip_required', 'This needs a VIP membership.');
}
