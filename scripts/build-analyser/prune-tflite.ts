import { ByteBuffer } from 'flatbuffers';

/** Places of fields in TensorFlow Lite's schema.fbs. */
const MODEL = { subgraphs: 2 };
const SUBGRAPH = { outputs: 2, operators: 3 };
const OPERATOR = { inputs: 1, outputs: 2 };

/** A copy of a .tflite file that computes only the outputs at these places, in this order. */
export const keepOutputs = (file: Uint8Array, places: number[]): Uint8Array => {
    const buffer = new ByteBuffer(new Uint8Array(file));
    const itemsOf = (table: number, slot: number): number[] => {
        const field = table + buffer.__offset(table, 4 + 2 * slot);
        const length = buffer.__vector_len(field);
        return Array.from({ length }, (_, index) => buffer.__vector(field) + 4 * index);
    };
    const ints = (table: number, slot: number) =>
        itemsOf(table, slot).map((item) => buffer.readInt32(item));
    const tables = (table: number, slot: number) =>
        itemsOf(table, slot).map((item) => buffer.__indirect(item));
    const shorten = (items: number[], values: number[]) => {
        buffer.writeInt32(items[0] - 4, values.length);
        values.forEach((value, index) => buffer.writeInt32(items[index], value));
    };

    const [subgraph] = tables(buffer.__indirect(0), MODEL.subgraphs);
    const outputs = places.map((place) => ints(subgraph, SUBGRAPH.outputs)[place]);
    const needed = new Set(outputs);
    const kept: number[] = [];
    for (const operator of tables(subgraph, SUBGRAPH.operators).reverse()) {
        if (!ints(operator, OPERATOR.outputs).some((tensor) => needed.has(tensor))) continue;
        ints(operator, OPERATOR.inputs).forEach((tensor) => needed.add(tensor));
        kept.unshift(operator);
    }

    const operatorItems = itemsOf(subgraph, SUBGRAPH.operators);
    const offsets = kept.map((operator, index) => operator - operatorItems[index]);
    shorten(operatorItems, offsets);
    shorten(itemsOf(subgraph, SUBGRAPH.outputs), outputs);
    return buffer.bytes();
};
