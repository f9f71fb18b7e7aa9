import type { Me, OwnProfile } from '@td/core/api/profiles';
import type { Card } from '@td/core/api/shapes';

let made = 0;
export const anId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

export const aCard = (card: Partial<Card> = {}): Card => ({
  id: anId(),
  displayName: 'Wren',
  age: 26,
  genderIdentity: 'nonbinary',
  identityLabel: null,
  pronouns: 'they/them',
  distanceBand: '5',
  online: false,
  photo: null,
  ...card,
});

export const BOGOTA = {
  id: 1,
  name: 'Bogotá',
  region: null,
  country: 'Colombia',
  countryCode: 'CO',
};

export const VIP: Me['entitlement'] = {
  vip: true,
  plan: 'month',
  state: 'active',
  currentPeriodEnd: '2999-01-01T00:00:00.000Z',
};

export function anAccount(me: Partial<Me> = {}, profile: Partial<OwnProfile> = {}): Me {
  const id = anId();
  return {
    id,
    email: 'sam@example.com',
    role: 'member',
    status: 'active',
    suspensionReason: null,
    onboarded: true,
    entitlement: { vip: false, plan: null, state: 'none', currentPeriodEnd: null },
    profile: {
      userId: id,
      birthdate: '1995-03-15',
      displayName: 'Sam',
      genderIdentity: 'trans_woman',
      interestedIn: ['nonbinary', 'woman'],
      about: '',
      pronouns: null,
      identityLabel: null,
      photos: [],
      completeness: 60,
      lat: 52.52,
      lng: 13.4,
      town: null,
      lastActiveAt: null,
      isPrivate: false,
      filterAgeMin: 18,
      filterAgeMax: 99,
      filterDistanceKm: 50,
      filterIdentities: null,
      ...profile,
    },
    ...me,
  };
}
