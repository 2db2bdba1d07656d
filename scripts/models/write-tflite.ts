import { Builder } from 'flatbuffers';

import { listTensors, OPERATORS, TENSOR_TYPE, type Graph, type GraphTensor } from './tflite-graph';

const SCHEMA_VERSION = 3;
const MOST_FIELDS = 8;
const WEIGHT_ALIGNMENT = 16;

/** A field of a FlatBuffers table, by its place in the schema. */
type Field = [slot: number, type: 'byte' | 'int' | 'offset', value: number];

const createWriter = (builder: Builder) => {
    const vector = (values: number[], add: (value: number) => void, width = 4) => {
        builder.startVector(width, values.length, width);
        [...values].reverse().forEach(add);
        return builder.endVector();
    };
    return {
        ints: (values: number[]) => vector(values, (value) => builder.addInt32(value)),
        longs: (values: number[]) => vector(values, (value) => builder.addInt64(BigInt(value)), 8),
        floats: (values: number[]) => vector(values, (value) => builder.addFloat32(value)),
        tables: (offsets: number[]) => vector(offsets, (offset) => builder.addOffset(offset)),
        bytes: ({ buffer, byteOffset, byteLength }: ArrayBufferView) => {
            const bytes = new Uint8Array(buffer, byteOffset, byteLength);
            builder.startVector(1, byteLength, WEIGHT_ALIGNMENT);
            for (let index = byteLength - 1; index >= 0; index--) builder.writeInt8(bytes[index]);
            return builder.endVector();
        },
        table: (fields: Field[]) => {
            builder.startObject(MOST_FIELDS);
            for (const [slot, type, value] of fields) {
                if (type === 'byte') builder.addFieldInt8(slot, value, 0);
                else if (type === 'int') builder.addFieldInt32(slot, value, 0);
                else builder.addFieldOffset(slot, value, 0);
            }
            return builder.endObject();
        },
    };
};

/**
 * A .tflite file in two parts, to be joined in this order. `weights` does not depend on the size
 * of the input, so several sizes of one model can share it.
 */
export const writeTflite = ({
    input,
    outputs,
}: Graph): { graph: Uint8Array; weights: Uint8Array } => {
    const builder = new Builder();
    const { ints, longs, floats, tables, bytes, table } = createWriter(builder);
    const tensors = listTensors(outputs);
    const indexes = (some: GraphTensor[]) => ints(some.map((tensor) => tensors.indexOf(tensor)));
    const writeBuffer = ({ data }: GraphTensor) => table(data ? [[0, 'offset', bytes(data)]] : []);

    // A FlatBuffer is written from its end, so the weights go first.
    const sizes = tensors.filter(({ type, steps }) => type === 'int32' && !steps);
    const weights = tensors.filter((tensor) => tensor.data && !sizes.includes(tensor));
    const buffers = [table([]), ...weights.map(writeBuffer)];
    const weightsLength = builder.offset();
    buffers.push(...sizes.map(writeBuffer));
    const constants = [...weights, ...sizes];

    const writeSteps = ({ scales, zero, axis }: NonNullable<GraphTensor['steps']>) =>
        table([
            [2, 'offset', floats(scales)],
            [3, 'offset', longs(scales.map(() => zero))],
            [6, 'int', axis],
        ]);
    const tensorTables = tensors.map((tensor, index) =>
        table([
            [0, 'offset', ints(tensor.shape)],
            [1, 'byte', TENSOR_TYPE[tensor.type]],
            [2, 'int', constants.indexOf(tensor) + 1],
            [3, 'offset', builder.createString(`tensor${index}`)],
            [4, 'offset', tensor.steps ? writeSteps(tensor.steps) : 0],
        ]),
    );
    const operationTables = tensors.flatMap((tensor) => {
        if (!tensor.from) return [];
        const { operator, inputs, options } = tensor.from;
        const { optionsType = 0, options: types = {} } = OPERATORS[operator];
        const fields = Object.entries(types).map(([name, type], slot): Field => [
            slot,
            type,
            options[name] ?? 0,
        ]);
        return table([
            [0, 'int', Object.keys(OPERATORS).indexOf(operator)],
            [1, 'offset', indexes(inputs)],
            [2, 'offset', indexes([tensor])],
            [3, 'byte', optionsType],
            [4, 'offset', optionsType && table(fields)],
        ]);
    });
    const subgraph = table([
        [0, 'offset', tables(tensorTables)],
        [1, 'offset', indexes([input])],
        [2, 'offset', indexes(outputs)],
        [3, 'offset', tables(operationTables)],
    ]);
    const operatorCodes = Object.values(OPERATORS).map(({ code, version }) =>
        table([
            [0, 'byte', code],
            [2, 'int', version],
            [3, 'int', code],
        ]),
    );
    const model = table([
        [0, 'int', SCHEMA_VERSION],
        [1, 'offset', tables(operatorCodes)],
        [2, 'offset', tables([subgraph])],
        [4, 'offset', tables(buffers)],
    ]);
    builder.finish(model, 'TFL3');
    const file = builder.asUint8Array();
    return { graph: file.subarray(0, -weightsLength), weights: file.subarray(-weightsLength) };
};
