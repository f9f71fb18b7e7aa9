import { t } from '../../i18n';
import { confirm } from '../../store/dialog';
import { signOut } from '../../store/session';

export async function confirmSignOut(): Promise<void> {
  const confirmed = await confirm({
    icon: 'log-out-outline',
    title: t('profile.signOut.title'),
    message: t('profile.signOut.body'),
    confirmLabel: t('profile.signOut.action'),
  });
  if (confirmed) await signOut();
}
