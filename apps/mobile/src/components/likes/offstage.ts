import type { ViewStyle } from 'react-native';

/** Hides a view but keeps it laid out, and so keeps its scroll position. */
export const offstage: ViewStyle = { opacity: 0, pointerEvents: 'none' };
