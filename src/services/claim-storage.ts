/** A phone runs one copy of the app, so its storage is never taken from it. */
export const claimStorage = (_onLost: () => void): void => {};
