import type { Card } from '@td/core/api/shapes';
import { coveredIdentities, IDENTITIES, type Identity } from '@td/core/rules/identity';
import type { DistanceBand } from '@td/core/rules/place';
import { t } from '.';
import { confineDirection } from './direction';

export function nameAndAge({ displayName, age }: Pick<Card, 'displayName' | 'age'>): string {
  return t('common.member.nameAndAge', { name: displayName, age });
}

const LETTER = /[\p{L}\p{N}]\p{M}*/u;

/** The first letters of a name's first two words. Emoji and punctuation are passed over. */
export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => LETTER.exec(word)?.[0] ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

/** The member's own words, where they gave any. */
export function identityText(member: Pick<Card, 'genderIdentity' | 'identityLabel'>): string {
  return member.identityLabel?.length
    ? member.identityLabel
    : t(`common.identity.${member.genderIdentity}`);
}

/** "Everyone", or each choice in the plural. */
export function interestTexts(choices: readonly Identity[]): string[] {
  if (coveredIdentities(choices).length === IDENTITIES.length) return [t('common.everyone')];
  return IDENTITIES.filter((identity) => choices.includes(identity)).map((identity) =>
    t(`common.identities.${identity}`),
  );
}

/** "5 km". */
export function bandText(band: DistanceBand): string {
  return t('common.band.short', { band });
}

/** "Within 5 km". */
export function bandPhrase(band: DistanceBand): string {
  if (band === '<1') return t('common.band.nearest');
  return band === '100+' ? t('common.band.farthest') : t('common.band.within', { band });
}

/** "Non-binary · they/them · 5 km", without the parts that are missing. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.flatMap((fact) => (fact ? confineDirection(fact) : [])).join(' · ');
}

/** What a screen reader says for a tile or a row. */
export function spokenMember(member: Card, ...details: (string | undefined)[]): string {
  return [nameAndAge(member), member.online && t('common.member.online'), ...details]
    .filter(Boolean)
    .join(', ');
}
