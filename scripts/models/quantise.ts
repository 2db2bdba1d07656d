import { findBackbone } from './backbone';
import { roundWeights } from './round-weights';
import { chooseScales, type Levels, type Scale } from './scales';
import {
    constant,
    isConvolution,
    isLayer,
    listTensors,
    operation,
    type Graph,
    type GraphTensor,
    type Layer,
} from './tflite-graph';

const withInputs = (layer: Layer, inputs: GraphTensor[]): Layer => ({
    ...layer,
    from: { ...layer.from, inputs },
});

const inBytes = (layer: Layer, { step, zero }: Scale): Layer => ({
    ...layer,
    type: 'int8',
    steps: { scales: [step], zero, axis: 0 },
});

const multiply = (layer: Layer, factors: number[]): Layer =>
    factors.every((factor) => factor === 1)
        ? layer
        : operation('multiply', [layer, constant([factors.length], factors)], layer.shape);

const toBytes = (exact: Layer, scale: Scale): Layer => {
    const levelled = multiply(
        exact,
        scale.gains.map((gain) => 1 / gain),
    );
    return inBytes(operation('quantise', [levelled], exact.shape), scale);
};

const fromBytes = (bytes: Layer, { gains }: Scale): Layer =>
    multiply(operation('dequantise', [bytes], bytes.shape), gains);

/** The same network with its backbone in eight bits. Its input and outputs stay as they are. */
export const quantise = (graph: Graph, levels: Levels[]): Graph => {
    const scales = chooseScales(findBackbone(graph), levels);
    const [floats, bytes] = [new Map<GraphTensor, Layer>(), new Map<GraphTensor, Layer>()];

    for (const layer of listTensors(graph.outputs).filter(isLayer)) {
        const { inputs } = layer.from;
        const [inputScale, scale] = [scales.get(inputs[0]), scales.get(layer)];
        if (scale && inputScale) {
            const [first, ...rest] = inputs.map((input) => bytes.get(input) ?? input);
            const others = isConvolution(layer) ? roundWeights(layer, inputScale, scale) : rest;
            const rounded = inBytes(withInputs(layer, [first, ...others]), scale);
            bytes.set(layer, rounded);
            floats.set(layer, fromBytes(rounded, scale));
        } else {
            const exact = withInputs(
                layer,
                inputs.map((input) => floats.get(input) ?? input),
            );
            floats.set(layer, exact);
            if (scale) bytes.set(layer, toBytes(exact, scale));
        }
    }
    return {
        input: graph.input,
        outputs: graph.outputs.map((output) => floats.get(output) ?? output),
    };
};
