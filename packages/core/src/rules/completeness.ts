import type { Identity } from './identity';
import { characterCount } from './text';

export const FULL_ABOUT_LENGTH = 50;

export interface ProfileParts {
  /** Photos that are not rejected. */
  photoCount: number;
  about: string;
  genderIdentity: Identity | null;
  interestedIn: readonly Identity[];
}

export interface CompletenessStep {
  name: 'photo' | 'about' | 'identity' | 'interests' | 'secondPhoto' | 'thirdPhoto';
  points: number;
  isDone: (profile: ProfileParts) => boolean;
}

const STEPS: readonly CompletenessStep[] = [
  { name: 'photo', points: 30, isDone: ({ photoCount }) => photoCount >= 1 },
  { name: 'about', points: 20, isDone: ({ about }) => characterCount(about) >= FULL_ABOUT_LENGTH },
  { name: 'identity', points: 15, isDone: ({ genderIdentity }) => genderIdentity !== null },
  { name: 'interests', points: 15, isDone: ({ interestedIn }) => interestedIn.length > 0 },
  { name: 'secondPhoto', points: 10, isDone: ({ photoCount }) => photoCount >= 2 },
  { name: 'thirdPhoto', points: 10, isDone: ({ photoCount }) => photoCount >= 3 },
];

/** What is left to do, most valuable first. */
export function missingSteps(profile: ProfileParts): CompletenessStep[] {
  return STEPS.filter((step) => !step.isDone(profile));
}

export function completeness(profile: ProfileParts): number {
  return missingSteps(profile).reduce((percent, step) => percent - step.points, 100);
}
