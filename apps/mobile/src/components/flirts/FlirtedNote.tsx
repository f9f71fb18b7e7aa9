import type { Card } from '@td/core/api/shapes';
import type { ReactNode } from 'react';
import { useMember } from '../../hooks/useMember';
import { t } from '../../i18n';
import { joinFacts } from '../../i18n/members';
import { timeAgo } from '../../i18n/time';
import { serverNow } from '../../services/api/clock';
import { GESTURE_ICONS } from './gestures';
import { Note } from './Note';

/** On a profile, says that its member flirted with the viewer. */
export function FlirtedNote({ member }: { member: Card }): ReactNode {
  const flirt = useMember(member.id).data?.relation.flirtedMe;
  if (!flirt) return null;
  const did = t(`flirts.did.received.${flirt.kind}`);
  const what = t('flirts.named', { name: member.displayName, did });
  return (
    <Note icon={GESTURE_ICONS[flirt.kind]} text={joinFacts(what, timeAgo(flirt.at, serverNow()))} />
  );
}
