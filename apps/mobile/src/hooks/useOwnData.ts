import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { EXPORT_FILE_NAME, privacyApi } from '@td/core/api/privacy';
import { t } from '../i18n';
import { call, download } from '../services/api/client';
import { discardSavedFile, saveJsonFile } from '../services/dataExport/save';
import { onSignOut, signOut } from '../store/session';
import { showFailure, showToast } from '../store/toast';

onSignOut(discardSavedFile);

export function useExportData(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () =>
      saveJsonFile(EXPORT_FILE_NAME, await download(privacyApi.exportData.path)),
    onError: (error) => showFailure(error),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      await call(privacyApi.deleteAccount);
      await signOut();
      showToast({ message: t('account.delete.done') });
    },
  });
}
