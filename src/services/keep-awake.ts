import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** A locked phone suspends the analyser. Work goes on without the hold where it is refused. */
export const whileAwake = async <T>(work: () => Promise<T>): Promise<T> => {
    const tag = randomUUID();
    const held = activateKeepAwakeAsync(tag).catch(() => {});
    try {
        return await work();
    } finally {
        held.then(() => deactivateKeepAwake(tag)).catch(() => {});
    }
};
