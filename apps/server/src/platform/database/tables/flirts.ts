import type { FlirtKind } from '@td/core/rules/flirts';
import type { Generated } from 'kysely';

export interface FlirtTables {
  flirts: {
    id: Generated<number>;
    fromUser: string;
    toUser: string;
    kind: FlirtKind;
    createdAt: Date;
    clientId: string | null;
    newest: Generated<boolean>;
    tally: Generated<number>;
    seen: Generated<boolean>;
    dismissed: Generated<boolean>;
  };
}
