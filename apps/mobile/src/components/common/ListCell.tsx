import type { ReactNode, RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import { useCurrentOnLayout } from '../../hooks/useCurrentOnLayout';

export interface ListCellProps extends ViewProps {
  ref: RefObject<View | null>;
  index: number;
}

/** Holds one item of a recycling list. A phone's screen reader goes by where each is drawn. */
export function ListCell({ onLayout, ...props }: ListCellProps): ReactNode {
  return <View onLayout={useCurrentOnLayout(onLayout)} {...props} />;
}
