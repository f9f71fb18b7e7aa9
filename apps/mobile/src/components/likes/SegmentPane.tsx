import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { offstage } from './offstage';

/** What the Likes screen tells each segment's list. */
export interface SegmentProps {
  /** The member is looking at this segment. */
  isShowing: boolean;
}

interface Props {
  label: string;
  selected: boolean;
  children: ReactNode;
}

/** The panes lie on top of each other, so that each list stays where it was scrolled to. */
export function SegmentPane({ label, selected, children }: Props): ReactNode {
  return (
    <View
      role="tabpanel"
      aria-label={label}
      aria-hidden={!selected}
      style={[StyleSheet.absoluteFill, !selected && offstage]}
    >
      {children}
    </View>
  );
}
