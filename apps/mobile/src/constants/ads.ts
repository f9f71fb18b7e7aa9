export const MEMBERS_PER_AD = 10;

/** The operator's own ads, shown in turn. Each opens the upgrade sheet at its perk. */
export const ADS = [
  { perk: 'likes', icon: 'heart' },
  { perk: 'undo', icon: 'arrow-undo' },
  { perk: 'private', icon: 'eye-off' },
  { perk: 'ads', icon: 'sparkles' },
] as const;

export type Ad = (typeof ADS)[number];
