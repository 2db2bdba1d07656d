import { z } from 'zod';

import { memoryDevice } from '~/test/device/memory-device';

import { openTable } from './table';

const schema = z.object({ id: z.string(), text: z.string() });

test('a damaged or newer record is passed over, and left in the store', () => {
    const store = memoryDevice(new Map()).openStore('account');
    openTable(store, 'row', schema).put({ id: 'good', text: 'kept' });
    store.set('row/cut', '{"format":1,"da');
    store.set('row/newer', JSON.stringify({ format: 2, data: { id: 'newer', text: 'later' } }));

    expect(openTable(store, 'row', schema).all()).toEqual([{ id: 'good', text: 'kept' }]);
    expect(store.keys()).toHaveLength(3);
});

test('a record that could not be saved is not shown', () => {
    const full = memoryDevice(new Map(), () => {
        throw new Error('No room');
    });
    const table = openTable(full.openStore('account'), 'row', schema);

    expect(() => table.put({ id: 'new', text: 'lost' })).toThrow('No room');
    expect(() => table.put({ id: 'unreadable', text: 1 })).toThrow('expected string');
    expect(table.all()).toEqual([]);
});
