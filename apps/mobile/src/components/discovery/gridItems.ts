import type { Card } from '@td/core/api/shapes';
import type { DistanceBand } from '@td/core/rules/place';
import { ADS, MEMBERS_PER_AD, type Ad } from '../../constants/ads';

export type GridItem = { key: string } & (
  { kind: 'band'; band: DistanceBand } | { kind: 'member'; member: Card } | { kind: 'ad'; ad: Ad }
);

/** The members of every loaded page, with a heading where the band changes, and the ads. */
export function gridItems(members: readonly Card[], { withAds }: { withAds: boolean }): GridItem[] {
  const items: GridItem[] = [];
  const headed = new Set<DistanceBand>();

  members.forEach((member, index) => {
    const band = member.distanceBand;
    if (!headed.has(band)) items.push({ key: `band:${band}`, kind: 'band', band });
    headed.add(band);
    items.push({ key: member.id, kind: 'member', member });

    const adsDue = (index + 1) / MEMBERS_PER_AD;
    const ad = withAds && Number.isInteger(adsDue) && ADS[(adsDue - 1) % ADS.length];
    if (ad) items.push({ key: `ad:${adsDue}`, kind: 'ad', ad });
  });
  return items;
}
