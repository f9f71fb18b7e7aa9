import { useNavigation } from '@react-navigation/native';
import type { FlirtKind } from '@td/core/rules/flirts';
import { useEffect, useState, type ReactNode } from 'react';
import { useFlirtAgainAt, useFlirtQuota } from '../../hooks/useFlirtQuota';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOwnProfile } from '../../hooks/useMe';
import { useSendFlirt } from '../../hooks/useSendFlirt';
import { t } from '../../i18n';
import { failureText, isFailure, toFailure } from '../../services/api/failure';
import { closeFlirt, useFlirtStore, type FlirtDraft } from '../../store/flirts';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { Sheet } from '../common/Sheet';
import { FlirtSent } from './FlirtSent';
import { FlirtTerms } from './FlirtTerms';
import { GesturePicker } from './GesturePicker';
import { MoreFlirtsButton } from './MoreFlirtsButton';
import { Note } from './Note';
import { QuotaStatus } from './QuotaStatus';

const CONFIRMATION_MS = 1800;

/** Opened by any FlirtButton. Mounted once. */
export function FlirtSheet(): ReactNode {
  const draft = useFlirtStore((state) => state.draft);
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('state', closeFlirt), [navigation]);
  return draft && <DraftSheet key={draft.clientId} draft={draft} />;
}

function problemWith(error: Error | null, online: boolean): string | undefined {
  if (!online) return t('flirts.sheet.offline');
  // The sheet turns into the countdown or the sent flirt, which say it better.
  if (!error || isFailure(error, 'flirt_quota', 'flirt_repeat')) return undefined;
  return toFailure(error).temporary ? t('flirts.sheet.unconfirmed') : failureText(error);
}

function DraftSheet({ draft }: { draft: FlirtDraft }): ReactNode {
  const { member } = draft;
  const isOpen = useFlirtStore((state) => state.isOpen);
  const [kind, setKind] = useState<FlirtKind>('wink');
  const online = useIsOnline();
  const { isPrivate } = useOwnProfile();
  const quota = useFlirtQuota().data;
  const againAt = useFlirtAgainAt(member.id);
  const { mutate: send, variables: sentKind, error, isPending, isSuccess } = useSendFlirt(draft);

  useEffect(() => {
    if (!isSuccess) return;
    const timer = setTimeout(closeFlirt, CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isSuccess]);

  const name = member.displayName;
  const sheet = { visible: isOpen, onClose: closeFlirt };
  // The socket can tell of a flirt before its own answer does, so wait for that.
  if (againAt && !isPending) {
    const done = <Button look="secondary" label={t('common.done')} onPress={closeFlirt} />;
    return (
      <Sheet {...sheet} title={t('flirts.sent.heading', { name })} footer={done}>
        <FlirtSent member={member} kind={isSuccess ? sentKind : undefined} againAt={againAt} />
      </Sheet>
    );
  }

  const atLimit = quota?.remaining === 0 && !isPending;
  const footer = atLimit ? (
    <MoreFlirtsButton look="primary" />
  ) : (
    <>
      <InlineError message={problemWith(error, online)} />
      <Button
        label={t(`flirts.sheet.send.${kind}`)}
        busy={isPending}
        disabled={!online || isFailure(error, 'unavailable')}
        onPress={() => send(kind)}
      />
    </>
  );
  return (
    <Sheet {...sheet} title={t('flirts.sheet.title', { name })} footer={footer}>
      {/* First, so that large text cannot push it out of view while Send stays in it. */}
      {isPrivate && <Note icon="eye-outline" text={t('flirts.sheet.private', { name })} />}
      <GesturePicker value={kind} onChange={setKind} disabled={isPending} />
      {atLimit ? <QuotaStatus quota={quota} /> : <FlirtTerms member={member} quota={quota} />}
    </Sheet>
  );
}
