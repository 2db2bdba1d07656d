import type { Clock } from '@/services/clock';
import type { KeyValueStore } from '@/services/types';

export interface CrudOptions {
    /** The signed-in account's own store. */
    store: KeyValueStore;
    clock: Clock;
    newId(): string;
    /** Called after each change by the user, once it is saved. */
    onEdit(): void;
}
