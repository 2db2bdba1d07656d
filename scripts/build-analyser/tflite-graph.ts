/** The parts of TensorFlow Lite's schema.fbs that MoveNet needs. */
export const TENSOR_TYPE = { float32: 0, float16: 1, int32: 2, uint8: 3 } as const;

export const OPERATORS = {
    add: { code: 0, version: 1, optionsType: 11 },
    concat: { code: 2, version: 1, optionsType: 10 },
    conv: { code: 3, version: 1, optionsType: 1 },
    depthwiseConv: { code: 4, version: 1, optionsType: 2 },
    dequantise: { code: 6, version: 3, optionsType: 0 },
    resize: { code: 23, version: 3, optionsType: 15 },
} as const;

export const ACTIVATION = { none: 0, relu: 1, relu6: 3 } as const;

/** A field of a FlatBuffers table, by its place in the schema. */
export type Field = [slot: number, type: 'byte' | 'int' | 'offset', value: number];

export interface GraphTensor {
    shape: number[];
    type: keyof typeof TENSOR_TYPE;
    data?: Uint16Array | Int32Array;
    /** The operation whose result it is. */
    from?: { operator: keyof typeof OPERATORS; inputs: GraphTensor[]; options: Field[] };
}

export const operation = (
    operator: keyof typeof OPERATORS,
    inputs: GraphTensor[],
    shape: number[],
    options: Field[] = [],
): GraphTensor => ({ shape, type: 'float32', from: { operator, inputs, options } });

/** All that the outputs depend on, each after its inputs. */
export const listTensors = (outputs: GraphTensor[]): GraphTensor[] => {
    const listed = new Set<GraphTensor>();
    const visit = (tensor: GraphTensor) => {
        if (listed.has(tensor)) return;
        tensor.from?.inputs.forEach(visit);
        listed.add(tensor);
    };
    outputs.forEach(visit);
    return [...listed];
};
