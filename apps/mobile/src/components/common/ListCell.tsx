import type { ReactNode, RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

export interface ListCellProps extends ViewProps {
  ref: RefObject<View | null>;
  index: number;
}

/** Holds one item of a recycling list. A phone's screen reader goes by where each is drawn. */
export function ListCell(props: ListCellProps): ReactNode {
  return <View {...props} />;
}
