import type { Person } from '@td/core/api/moderation';
import { t } from '.';

/** What the moderator console calls an account. Null is one that has been purged. */
export function personName(person: Person | null): string {
  return person ? (person.displayName ?? t('moderation.unnamed')) : t('moderation.erased');
}
