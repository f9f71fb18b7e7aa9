import { openBrowserAsync } from 'expo-web-browser';
import { colors } from '../constants/theme';
import { API_URL } from './api/address';

/** Opens one of the server's own pages over the app. */
export async function openPage(path: string): Promise<void> {
  await openBrowserAsync(`${API_URL}${path}`, {
    toolbarColor: colors.page,
    controlsColor: colors.teal,
  });
}
