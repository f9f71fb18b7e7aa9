export type KeyHandlers = Partial<Record<string, () => void>>;

/** Answers keys wherever the focus is. Phones use touch and accessibility actions instead. */
export const useKeys: (handlers: KeyHandlers) => void = () => undefined;
