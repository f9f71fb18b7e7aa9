import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export type FormScrollProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>;

/** Scrolls what may hold fields. Its buttons answer the first tap while the keyboard is up. */
export function FormScroll(props: FormScrollProps): ReactNode {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
