import { useMutation } from '@tanstack/react-query';
import { accountsApi } from '@td/core/api/accounts';
import { t } from '../i18n';
import { call } from '../services/api/client';
import { Failure, failureText } from '../services/api/failure';
import { identityToken, PROVIDER } from '../services/signIn/provider';
import { confirm } from '../store/dialog';
import { startSession } from '../store/session';

function offerEmail(): Promise<boolean> {
  return confirm({
    icon: 'mail-outline',
    title: t(`account.welcome.notSetUp.${PROVIDER}`),
    message: t('account.welcome.notSetUp.body'),
    confirmLabel: t('account.welcome.notSetUp.action'),
  });
}

async function signIn(onUseEmail: () => void): Promise<void> {
  const [{ items }, { nonce }] = await Promise.all([
    call(accountsApi.providers),
    call(accountsApi.nonce),
  ]);
  const setUp = items.find(({ provider }) => provider === PROVIDER);
  if (!setUp) {
    if (await offerEmail()) onUseEmail();
    return;
  }
  const idToken = await identityToken(setUp, nonce);
  if (!idToken) return;
  const body = { provider: PROVIDER, idToken, nonce };
  await startSession(await call(accountsApi.platform, { body }));
}

function problemText(error: Error): string {
  const isOurs = error instanceof Failure && error.code !== 'unauthorized';
  return isOurs ? failureText(error) : t('account.welcome.platformFailed');
}

/** Signs in with the phone's own account, or offers email where the operator has not set it up. */
export function usePlatformSignIn(onUseEmail: () => void): {
  start: () => void;
  busy: boolean;
  error: string | undefined;
} {
  const { mutate, isPending, error } = useMutation({ mutationFn: () => signIn(onUseEmail) });
  return { start: () => mutate(), busy: isPending, error: error ? problemText(error) : undefined };
}
