import type { CalendarDate } from '@td/core/rules/age';

interface DiscoverableMember {
  memberId: string;
  privateUntil: Date;
  birthdate: CalendarDate;
  identityBit: number;
  interestMask: number;
  strip: number;
  wideStrip: number;
  cohort: number;
  latCell: number;
  lngCell: number;
  completeness: number;
}

export interface DiscoveryTables {
  discoverableMembers: DiscoverableMember;
  onlineMembers: DiscoverableMember & { lastActiveAt: Date };
}
