/** Two tabs would each work from their own idea of the records, so the newest takes over. */
export const claimStorage = (onLost: () => void): void => {
    navigator.locks.request('storage', { steal: true }, () => new Promise(() => {})).catch(onLost);
};
