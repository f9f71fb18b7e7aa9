import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentOnLayout } from '../../hooks/useCurrentOnLayout';
import type { ListCellProps } from './ListCell';

const indexes = new WeakMap<Element, number>();

function putInOrder(cell: HTMLElement, index: number): void {
  indexes.set(cell, index);
  const cells = Array.from(cell.parentElement?.children ?? []);
  const next = cells.find((other) => (indexes.get(other) ?? index) > index) ?? null;
  if (cell.nextElementSibling === next) return;

  const focused = document.activeElement;
  cell.parentElement?.insertBefore(cell, next);
  // Moving an element takes the focus from it.
  if (focused instanceof HTMLElement && cell.contains(focused))
    focused.focus({ preventScroll: true });
}

/** In a browser, Tab and screen readers follow the document's order, which recycling shuffles. */
export function ListCell({ ref, index, onLayout, ...props }: ListCellProps): ReactNode {
  useLayoutEffect(() => {
    if (ref.current instanceof HTMLElement) putInOrder(ref.current, index);
  }, [ref, index]);
  return <View ref={ref} onLayout={useCurrentOnLayout(onLayout)} {...props} />;
}
