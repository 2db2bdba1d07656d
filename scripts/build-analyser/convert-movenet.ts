import type { InputSize } from '~/analyser/models/assets';

import type { TfjsModel, TfjsNode } from './tfjs-model';
import { ACTIVATION, operation, type Field, type GraphTensor } from './tflite-graph';
import { writeTflite } from './write-tflite';

/** The node at which the picture has been scaled to run from -1 to 1. */
const SCALED_PICTURE = 'StatefulPartitionedCall/sub_1';

/** In the order in which analyser/models/movenet-grid.ts reads them. */
const HEADS = ['center', 'kpt_heatmap', 'kpt_regress', 'kpt_offset', 'box_scale', 'box_offset'];

const CHANNEL_AXIS: Field = [0, 'int', 3];
const HALF_PIXEL_CENTRES: Field = [3, 'byte', 1];

const constant = (shape: number[], data: Uint16Array) =>
    operation('dequantise', [{ shape, type: 'float16', data }], shape);

const convolve = (node: TfjsNode, input: GraphTensor, { weights }: TfjsModel): GraphTensor => {
    const { shape, data } = weights[node.input[1]];
    const [rows, columns, inChannels] = shape;
    const depthwise = node.op.includes('Depthwise');
    const channels = depthwise ? inChannels : shape[3];
    const fused = (node.attr.fused_ops?.list.s ?? []).map((name) => atob(name));
    const activation = fused.includes('Relu6') ? 'relu6' : fused.includes('Relu') ? 'relu' : 'none';
    const bias = constant(
        [channels],
        fused.length > 0 ? weights[node.input[2]].data : new Uint16Array(channels),
    );
    const stride = Number(node.attr.strides.list.i[1]);
    const strides: Field[] = [
        [1, 'int', stride],
        [2, 'int', stride],
    ];
    const outShape = [1, input.shape[1] / stride, input.shape[2] / stride, channels];

    if (depthwise) {
        const filter = constant([1, rows, columns, channels], data);
        const options: Field[] = [...strides, [3, 'int', 1], [4, 'byte', ACTIVATION[activation]]];
        return operation('depthwiseConv', [input, filter, bias], outShape, options);
    }
    // TensorFlow keeps a filter's output channel last, and TensorFlow Lite first.
    const perChannel = rows * columns * inChannels;
    const filter = constant(
        [channels, rows, columns, inChannels],
        data.map((_, at) => data[(at % perChannel) * channels + Math.floor(at / perChannel)]),
    );
    const options: Field[] = [...strides, [3, 'byte', ACTIVATION[activation]]];
    return operation('conv', [input, filter, bias], outShape, options);
};

const doubleSize = (input: GraphTensor): GraphTensor => {
    const [, height, width, channels] = input.shape;
    const data = Int32Array.of(2 * height, 2 * width);
    const size: GraphTensor = { shape: [2], type: 'int32', data };
    return operation('resize', [input, size], [1, ...data, channels], [HALF_PIXEL_CENTRES]);
};

/** A MoveNet's network alone, for one input size. The analyser decodes its raw heads. */
export const convertMoveNet = (model: TfjsModel, { width, height }: InputSize) => {
    const picture: GraphTensor = { shape: [1, height, width, 3], type: 'float32' };
    const converted: Record<string, GraphTensor> = { [SCALED_PICTURE]: picture };

    const convertNode = (node: TfjsNode): GraphTensor => {
        const input = tensorOf(node.input[0]);
        if (node.op === 'AddV2')
            return operation('add', [input, tensorOf(node.input[1])], input.shape);
        if (node.op === 'ResizeBilinear') return doubleSize(input);
        if (node.op.includes('Conv2')) return convolve(node, input, model);
        throw new Error(`Cannot convert ${node.op}.`);
    };
    const tensorOf = (name: string) => (converted[name] ??= convertNode(model.nodes[name]));

    const heads = HEADS.flatMap((head) =>
        Object.values(model.nodes)
            .filter(({ op, name }) => op === '_FusedConv2D' && name.endsWith('BiasAdd'))
            .filter(({ name }) => name.includes(`/${head}_0/`))
            .map(({ name }) => tensorOf(name)),
    );
    const channels = heads.reduce((count, { shape }) => count + shape[3], 0);
    const shape = [...heads[0].shape.slice(0, 3), channels];
    return writeTflite(picture, [operation('concat', heads, shape, [CHANNEL_AXIS])]);
};
