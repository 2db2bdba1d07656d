/** The parts of TensorFlow Lite's schema.fbs that our models need. */
export const TENSOR_TYPE = { float32: 0, float16: 1, int32: 2, int8: 9 } as const;
export const ACTIVATION = { none: 0, relu: 1, relu6: 3 } as const;

interface OperatorSchema {
    code: number;
    version: number;
    optionsType?: number;
    /** In the order of their fields. */
    options?: Record<string, 'byte' | 'int'>;
}

const SLIDING = { padding: 'byte', strideX: 'int', strideY: 'int' } as const;

const operators = {
    add: { code: 0, version: 2, optionsType: 11, options: { activation: 'byte' } },
    conv: { code: 3, version: 3, optionsType: 1, options: { ...SLIDING, activation: 'byte' } },
    depthwiseConv: {
        code: 4,
        version: 3,
        optionsType: 2,
        options: { ...SLIDING, depthMultiplier: 'int', activation: 'byte' },
    },
    dequantise: { code: 6, version: 2 },
    logistic: { code: 14, version: 1 },
    maxPool: {
        code: 17,
        version: 1,
        optionsType: 5,
        options: { ...SLIDING, width: 'int', height: 'int', activation: 'byte' },
    },
    multiply: { code: 18, version: 1, optionsType: 21, options: { activation: 'byte' } },
    reshape: { code: 22, version: 1 },
    resize: {
        code: 23,
        version: 3,
        optionsType: 15,
        options: { height: 'int', width: 'int', alignCorners: 'byte', halfPixelCentres: 'byte' },
    },
    pad: { code: 34, version: 2 },
    quantise: { code: 114, version: 1 },
} satisfies Record<string, OperatorSchema>;

export type Operator = keyof typeof operators;
export const OPERATORS: Record<Operator, OperatorSchema> = operators;

export interface GraphTensor {
    shape: number[];
    type: 'float32' | 'int32' | 'int8';
    data?: Float32Array | Int32Array | Int8Array;
    /** A whole number n stands for (n − zero) × scale. Several scales run along `axis`. */
    steps?: { scales: number[]; zero: number; axis: number };
    /** The operation whose result it is. */
    from?: { operator: Operator; inputs: GraphTensor[]; options: Record<string, number> };
}

/** A tensor that is computed from the picture. */
export type Layer = GraphTensor & Required<Pick<GraphTensor, 'from'>>;

export interface Graph {
    input: GraphTensor;
    outputs: GraphTensor[];
}

export const operation = (
    operator: Operator,
    inputs: GraphTensor[],
    shape: number[],
    options: Layer['from']['options'] = {},
): Layer => ({ shape, type: 'float32', from: { operator, inputs, options } });

export const constant = (shape: number[], values: ArrayLike<number>): GraphTensor => ({
    shape,
    type: 'float32',
    data: new Float32Array(values),
});

export const isLayer = (tensor: GraphTensor): tensor is Layer => tensor.from !== undefined;

export const isConvolution = ({ from }: Layer): boolean =>
    from.operator === 'conv' || from.operator === 'depthwiseConv';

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
