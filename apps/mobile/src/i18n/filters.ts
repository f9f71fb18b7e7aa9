import type { MemberCount, Widening } from '@td/core/api/discovery';
import type { Town } from '@td/core/api/places';
import { AGE_FILTER, type Filters } from '@td/core/rules/filters';
import { t } from '.';
import { interestTexts } from './members';

export function agesText({ ageMin, ageMax }: Pick<Filters, 'ageMin' | 'ageMax'>): string {
  return ageMax === AGE_FILTER.max
    ? t('discovery.filters.agesFrom', { from: ageMin })
    : t('discovery.filters.ages', { from: ageMin, to: ageMax });
}

/** "Everyone", "Trans men", or "Trans men +2". */
export function identitiesText(identities: Filters['identities']): string {
  const [first = '', ...others] = interestTexts(identities);
  return others.length > 0 ? t('discovery.filters.andMore', { first, more: others.length }) : first;
}

export function placeText(town: Town | null): string {
  return town ? t('discovery.place.nearTown', { town: town.name }) : t('discovery.place.nearYou');
}

export function showMembersText(members: MemberCount | undefined): string {
  if (!members) return t('discovery.filters.show');
  const { count, capped } = members;
  return capped
    ? t('discovery.filters.showMany', { count })
    : t('discovery.filters.showCount', { count });
}

/** "12 members are within 100 km." and "Widen to 100 km". */
export function wideningTexts(widening: Widening): { found: string; action: string } {
  const { change, count, capped, km } = widening;
  const members = capped
    ? t('discovery.widen.manyMembers', { count })
    : t('discovery.widen.members', { count });
  const words = { members, km, ages: agesText(widening) };
  return {
    found: t(`discovery.widen.found.${change}`, words),
    action: t(`discovery.widen.to.${change}`, words),
  };
}
