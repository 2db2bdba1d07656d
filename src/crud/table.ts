import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/types';

import { pack, unpack } from './stored';

/** Records of one kind, each under a key of its own, mirrored in memory for screens to watch. */
export const openTable = <Row extends { id: string }>(
    store: KeyValueStore,
    name: string,
    schema: z.ZodType<Row>,
) => {
    const prefix = `${name}/`;
    const stored = store
        .keys()
        .filter((key) => key.startsWith(prefix))
        .flatMap((key) => unpack(schema, store.get(key)) ?? []);
    const rows = createStore<ReadonlyMap<string, Row>>(
        () => new Map(stored.map((row) => [row.id, row])),
    );

    const get = (id: string) => rows.getState().get(id);

    // Checked and stored first, so that a screen never shows what would be gone after a restart.
    const put = (...changed: Row[]) => {
        if (changed.length === 0) return;
        const next = new Map(rows.getState());
        for (const row of changed) {
            store.set(prefix + row.id, pack(schema.parse(row)));
            next.set(row.id, row);
        }
        rows.setState(next, true);
    };

    return {
        rows,
        get,
        put,
        all: () => [...rows.getState().values()],
        /** Does nothing when the record has gone meanwhile. */
        update: (id: string, change: Partial<Row>) => {
            const row = get(id);
            if (row) put({ ...row, ...change });
        },
        drop: (...ids: string[]) => {
            if (ids.length === 0) return;
            const next = new Map(rows.getState());
            for (const id of ids) {
                store.remove(prefix + id);
                next.delete(id);
            }
            rows.setState(next, true);
        },
    };
};
