/** Actions by `KeyboardEvent.key`, in lower case. */
export type KeyActions = Record<string, () => void>;

export const HAS_KEYS: boolean = false;

/** A phone has no keys to listen to. */
export const useKeys = (_actions: KeyActions): void => {};
