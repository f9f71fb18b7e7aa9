import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from '../i18n';
import { confirm } from '../store/dialog';

/** Asks before a screen with unsaved text is left, by any button or gesture. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      destructive: true,
      title: t('profile.edit.leaveTitle'),
      message: t('profile.edit.leaveBody'),
      confirmLabel: t('profile.edit.leave'),
      cancelLabel: t('profile.edit.stay'),
    }).then((leave) => {
      if (leave) navigation.dispatch(data.action);
    });
  });
}
