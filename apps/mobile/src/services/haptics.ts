import * as Haptics from 'expo-haptics';

// A phone without a haptic engine simply stays still.
const ignore = (): void => undefined;

export function tick(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function celebrate(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
}
