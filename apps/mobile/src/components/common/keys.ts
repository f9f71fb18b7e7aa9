import type { KeyHandlers } from '../../hooks/useKeys';

/** Props that make a view answer keys. Phones use touch and accessibility actions instead. */
export const keyProps: (handlers: KeyHandlers) => object = () => ({});
