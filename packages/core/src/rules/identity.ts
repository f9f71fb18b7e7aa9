/** Stored masks depend on this order: add new identities at the end. */
export const IDENTITIES = [
  'trans_woman',
  'trans_man',
  'nonbinary',
  'genderfluid',
  'agender',
  'two_spirit',
  'woman',
  'man',
] as const;

export type Identity = (typeof IDENTITIES)[number];

/** The broad choices include trans members, so nobody can search for cis members only. */
const ALSO_COVERS: Partial<Record<Identity, readonly Identity[]>> = {
  woman: ['trans_woman'],
  man: ['trans_man'],
  nonbinary: ['genderfluid', 'agender'],
};

export function identityBit(identity: Identity): number {
  return 1 << IDENTITIES.indexOf(identity);
}

export function covers(choices: readonly Identity[], identity: Identity): boolean {
  return choices.some((choice) => choice === identity || ALSO_COVERS[choice]?.includes(identity));
}

/** Every identity that a list of interests or an identity filter takes in. */
export function coveredIdentities(choices: readonly Identity[]): Identity[] {
  return IDENTITIES.filter((identity) => covers(choices, identity));
}

export function coverageMask(choices: readonly Identity[]): number {
  return coveredIdentities(choices).reduce((mask, identity) => mask | identityBit(identity), 0);
}
