import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { flirtsApi } from '@td/core/api/flirts';
import type { FlirtKind } from '@td/core/rules/flirts';
import { t } from '../i18n';
import { call } from '../services/api/client';
import { failureText, isFailure, toFailure } from '../services/api/failure';
import { celebrate } from '../services/haptics';
import { invalidate } from '../services/queryClient';
import { isBeingWritten, type FlirtDraft } from '../store/flirts';
import { showToast } from '../store/toast';
import { forgetMember } from './forgetMember';
import { noteFlirtSent } from './useFlirtQuota';

const RETRIES = 2;
const RETRY_DELAY_MS = 500;

/** The draft's client id makes a second tap or a retry harmless. */
export function useSendFlirt(draft: FlirtDraft): UseMutationResult<unknown, Error, FlirtKind> {
  const { member, clientId } = draft;
  return useMutation({
    mutationFn: (kind: FlirtKind) =>
      call(flirtsApi.send, { body: { toUser: member.id, kind, clientId } }),
    retry: (failures, error) => failures < RETRIES && toFailure(error).temporary,
    retryDelay: RETRY_DELAY_MS,
    onSuccess: ({ quota }) => {
      noteFlirtSent(member.id, quota);
      celebrate();
    },
    onError: (error) => {
      if (isFailure(error, 'unavailable')) forgetMember(member.id);
      // An open sheet shows the failure itself; after a sign-out the name must not appear.
      if (isBeingWritten(draft) || isFailure(error, 'unauthorized')) return;
      const words = { name: member.displayName, reason: failureText(error) };
      showToast({ message: t('flirts.sheet.notSent', words), tone: 'error' });
    },
    onSettled: () => invalidate('flirts'),
  });
}
