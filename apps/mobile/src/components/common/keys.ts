export type KeyHandlers = Partial<Record<string, () => void>>;

/** Props that make a view answer keys. Phones use touch and accessibility actions instead. */
export const keyProps: (handlers: KeyHandlers) => object = () => ({});
