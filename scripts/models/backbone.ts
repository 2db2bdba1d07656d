import {
    ACTIVATION,
    isConvolution,
    isLayer,
    listTensors,
    type Graph,
    type Layer,
} from './tflite-graph';

/** Rounding the picture's first features moves BlazePose's joints more than all the rest together. */
const STEM_CONVOLUTIONS = 3;

/** Such a layer runs from 0 to 6 whatever the picture shows. */
export const isClamped = ({ from }: Layer): boolean =>
    from.operator === 'pad'
        ? from.inputs.filter(isLayer).some(isClamped)
        : from.options.activation === ACTIVATION.relu6;

/**
 * The layers that can run in eight bits, each after its inputs, starting with the stem's result.
 * They do nine tenths of the work. The heads, whose numbers are the answer, are not among them.
 */
export const findBackbone = ({ outputs }: Graph): Layer[] => {
    const layers = listTensors(outputs).filter(isLayer);
    const plain = new Set([layers.filter(isConvolution)[STEM_CONVOLUTIONS - 1]]);
    for (const layer of layers) {
        const { operator, inputs } = layer.from;
        const follows = inputs.every((input) => (isLayer(input) ? plain.has(input) : input.data));
        if (follows && (isConvolution(layer) || operator === 'add' || operator === 'pad'))
            plain.add(layer);
    }
    const needed = new Set(listTensors([...plain].filter(isClamped)));
    return [...plain].filter((layer) => needed.has(layer));
};
