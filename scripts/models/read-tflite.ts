import { ByteBuffer } from 'flatbuffers';

import { fromHalves } from './halves';
import {
    constant,
    operation,
    OPERATORS,
    TENSOR_TYPE,
    type Graph,
    type GraphTensor,
    type Operator,
} from './tflite-graph';

/** Places of fields in TensorFlow Lite's schema.fbs. */
const MODEL = { codes: 1, subgraphs: 2, buffers: 4 };
const SUBGRAPH = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
const TENSOR = { shape: 0, type: 1, buffer: 2 };
const OPERATOR = { code: 0, inputs: 1, outputs: 2, options: 4 };

const createReader = (buffer: ByteBuffer) => {
    /** A field that holds its default is left out of the file. */
    const field =
        <Value>(read: (at: number) => Value, absent: Value) =>
        (table: number, slot: number): Value => {
            const offset = table && buffer.__offset(table, 4 + 2 * slot);
            return offset ? read(table + offset) : absent;
        };
    const items = (at: number) =>
        Array.from(
            { length: buffer.__vector_len(at) },
            (_, index) => buffer.__vector(at) + 4 * index,
        );
    const bytes = (at: number) =>
        buffer.bytes().slice(buffer.__vector(at), buffer.__vector(at) + buffer.__vector_len(at));
    return {
        byte: field((at) => buffer.readInt8(at), 0),
        int: field((at) => buffer.readInt32(at), 0),
        table: field((at) => buffer.__indirect(at), 0),
        bytes: field(bytes, new Uint8Array()),
        ints: field((at) => items(at).map((item) => buffer.readInt32(item)), []),
        tables: field((at) => items(at).map((item) => buffer.__indirect(item)), []),
    };
};

const operatorWith = (code: number): Operator => {
    const found = Object.entries(OPERATORS).find(([, schema]) => schema.code === code);
    if (!found) throw new Error(`Cannot read operator ${code}.`);
    return found[0] as Operator;
};

/** The graph of a .tflite file whose weights are in half precision. */
export const readTflite = (file: Uint8Array): Graph => {
    const buffer = new ByteBuffer(new Uint8Array(file));
    const read = createReader(buffer);
    const model = buffer.__indirect(0);
    const [subgraph] = read.tables(model, MODEL.subgraphs);
    const codes = read.tables(model, MODEL.codes).map((code) => read.byte(code, 0));
    const buffers = read.tables(model, MODEL.buffers);

    const tensors = read.tables(subgraph, SUBGRAPH.tensors).map((tensor): GraphTensor => {
        const [shape, type] = [read.ints(tensor, TENSOR.shape), read.byte(tensor, TENSOR.type)];
        const data = read.bytes(buffers[read.int(tensor, TENSOR.buffer)], 0).buffer;
        if (type === TENSOR_TYPE.float16) return constant(shape, fromHalves(new Uint16Array(data)));
        if (type === TENSOR_TYPE.int32) return { shape, type: 'int32', data: new Int32Array(data) };
        return { shape, type: 'float32' };
    });
    const tensorsAt = (table: number, slot: number) =>
        read.ints(table, slot).map((index) => tensors[index]);

    for (const table of read.tables(subgraph, SUBGRAPH.operators)) {
        const operator = operatorWith(codes[read.int(table, OPERATOR.code)]);
        const inputs = tensorsAt(table, OPERATOR.inputs);
        const [result] = read.ints(table, OPERATOR.outputs);
        const options = Object.entries(OPERATORS[operator].options ?? {}).map(
            ([name, type], slot) => [name, read[type](read.table(table, OPERATOR.options), slot)],
        );
        tensors[result] =
            operator === 'dequantise'
                ? inputs[0]
                : operation(operator, inputs, tensors[result].shape, Object.fromEntries(options));
    }
    return {
        input: tensorsAt(subgraph, SUBGRAPH.inputs)[0],
        outputs: tensorsAt(subgraph, SUBGRAPH.outputs),
    };
};
