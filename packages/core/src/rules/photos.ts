export const PHOTO_LIMITS = {
  bytes: 10 * 1024 * 1024,
  pixels: 64_000_000,
  perMember: 6,
  longEdge: 1080,
} as const;

export const PHOTO_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type PhotoStatus = (typeof PHOTO_STATUSES)[number];
