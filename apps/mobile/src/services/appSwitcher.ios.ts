import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';

const FULL_BLUR = 1;

/** Blurs the screens whenever the app is not the active one. Screenshots still work. */
export function blurInAppSwitcher(): void {
  void enableAppSwitcherProtectionAsync(FULL_BLUR);
}
