import type { InputSize } from '~/analyser/models/assets';
import type { Head, HeadLayer, Heads } from '~/analyser/models/movenet-heads';

import type { TfjsModel, TfjsNode } from './tfjs-model';
import { ACTIVATION, constant, operation, type Graph, type GraphTensor } from './tflite-graph';

/** The node at which the picture has been scaled to run from -1 to 1. */
const SCALED_PICTURE = 'StatefulPartitionedCall/sub_1';

const convolve = (node: TfjsNode, input: GraphTensor, { weights }: TfjsModel): GraphTensor => {
    const { shape, data } = weights[node.input[1]];
    const [rows, columns, inChannels] = shape;
    const depthwise = node.op.includes('Depthwise');
    const channels = depthwise ? inChannels : shape[3];
    const fused = (node.attr.fused_ops?.list.s ?? []).map((name) => atob(name));
    const activation = fused.includes('Relu6') ? 'relu6' : fused.includes('Relu') ? 'relu' : 'none';
    const bias = constant(
        [channels],
        fused.length > 0 ? weights[node.input[2]].data : new Float32Array(channels),
    );
    const stride = Number(node.attr.strides.list.i[1]);
    const options = { strideX: stride, strideY: stride, activation: ACTIVATION[activation] };
    const outShape = [1, input.shape[1] / stride, input.shape[2] / stride, channels];

    if (depthwise) {
        const inputs = [input, constant([1, rows, columns, channels], data), bias];
        return operation('depthwiseConv', inputs, outShape, { ...options, depthMultiplier: 1 });
    }
    // TensorFlow keeps a filter's output channel last, and TensorFlow Lite first.
    const perChannel = rows * columns * inChannels;
    const filter = constant(
        [channels, rows, columns, inChannels],
        data.map((_, at) => data[(at % perChannel) * channels + Math.floor(at / perChannel)]),
    );
    return operation('conv', [input, filter, bias], outShape, options);
};

const doubleSize = (input: GraphTensor): GraphTensor => {
    const [, height, width, channels] = input.shape;
    const data = Int32Array.of(2 * height, 2 * width);
    const size: GraphTensor = { shape: [2], type: 'int32', data };
    return operation('resize', [input, size], [1, ...data, channels], { halfPixelCentres: 1 });
};

/** A convolution's input, and its numbers. */
const takeApart = (tensor: GraphTensor): [GraphTensor, HeadLayer] => {
    const [input, filter, bias] = tensor.from?.inputs ?? [];
    return [input, { weights: [...(filter.data ?? [])], biases: [...(bias.data ?? [])] }];
};

const takeHeadApart = (output: GraphTensor): { features: GraphTensor; head: Head } => {
    const [hiddenUnits, answer] = takeApart(output);
    const [gathered, hidden] = takeApart(hiddenUnits);
    const [features, gather] = takeApart(gathered);
    return { features, head: { gather, hidden, answer } };
};

/**
 * A MoveNet for one input size. Its graph gives the heat maps of centres and of joints, and the
 * features from which the analyser works out the other heads on the few cells that it reads.
 */
export const convertMoveNet = (
    model: TfjsModel,
    { width, height }: InputSize,
): Graph & { heads: Partial<Heads> } => {
    const input: GraphTensor = { shape: [1, height, width, 3], type: 'float32' };
    const converted: Record<string, GraphTensor> = { [SCALED_PICTURE]: input };

    const convertNode = (node: TfjsNode): GraphTensor => {
        const first = tensorOf(node.input[0]);
        if (node.op === 'AddV2')
            return operation('add', [first, tensorOf(node.input[1])], first.shape);
        if (node.op === 'ResizeBilinear') return doubleSize(first);
        if (node.op.includes('Conv2')) return convolve(node, first, model);
        throw new Error(`Cannot convert ${node.op}.`);
    };
    const tensorOf = (name: string) => (converted[name] ??= convertNode(model.nodes[name]));

    const outputsOf = (head: string) =>
        Object.values(model.nodes)
            .filter(({ op, name }) => op === '_FusedConv2D' && name.endsWith('BiasAdd'))
            .filter(({ name }) => name.includes(`/${head}_0/`))
            .map(({ name }) => tensorOf(name));
    const headOf = (name: string) => outputsOf(name).map(takeHeadApart).at(0)?.head;
    const heatMaps = ['center', 'kpt_heatmap'].flatMap(outputsOf);
    return {
        input,
        outputs: [...heatMaps, takeHeadApart(heatMaps[0]).features],
        heads: {
            guess: headOf('kpt_regress'),
            offset: headOf('kpt_offset'),
            boxSize: headOf('box_scale'),
            boxOffset: headOf('box_offset'),
        },
    };
};
