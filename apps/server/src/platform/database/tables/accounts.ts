import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    authUid: string | null;
    email: string | null;
    passwordHash: string | null;
    status: Generated<'active' | 'suspended' | 'deleted'>;
    role: Generated<'member' | 'moderator'>;
    suspensionReason: string | null;
    createdAt: Date;
    deletedAt: Date | null;
  };
  sessions: { id: Generated<string>; userId: string; createdAt: Date; refreshedAt: Date };
  refreshTokens: { hash: string; sessionId: string; usedAt: Date | null };
  mailedCodes: { key: string; codeHash: string; tries: number; expiresAt: Date };
  barredLogins: { hash: string; reason: 'under_age' | 'suspended'; expiresAt: Date | null };
  spentNonces: { hash: string; expiresAt: Date };
}
