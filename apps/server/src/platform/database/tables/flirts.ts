import type { Generated } from 'kysely';

export interface FlirtTables {
  flirts: {
    id: Generated<number>;
    fromUser: string;
    toUser: string;
    kind: 'wink' | 'wave' | 'rose' | 'coffee';
    createdAt: Date;
  };
}
