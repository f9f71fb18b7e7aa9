import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

/** Whether there is room for two panes side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 2 * sizes.dialog;
}
