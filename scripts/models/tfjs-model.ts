import { fromHalves } from './halves';

export interface TfjsNode {
    name: string;
    op: string;
    input: string[];
    attr: { strides: { list: { i: string[] } }; fused_ops?: { list: { s: string[] } } };
}

interface TfjsFile {
    modelTopology: { node: TfjsNode[] };
    weightsManifest: [{ weights: { name: string; shape: number[]; quantization?: unknown }[] }];
}

export interface TfjsModel {
    nodes: Record<string, TfjsNode>;
    weights: Record<string, { shape: number[]; data: Float32Array }>;
}

export const parseTfjsModel = (json: Buffer, binary: Buffer): TfjsModel => {
    const { modelTopology, weightsManifest } = JSON.parse(json.toString()) as TfjsFile;
    const { buffer } = new Uint8Array(binary);
    const weights: TfjsModel['weights'] = {};
    let offset = 0;
    for (const { name, shape, quantization } of weightsManifest[0].weights) {
        const count = shape.reduce((product, size) => product * size, 1);
        if (quantization)
            weights[name] = { shape, data: fromHalves(new Uint16Array(buffer, offset, count)) };
        offset += count * (quantization ? 2 : 4);
    }
    const nodes = Object.fromEntries(modelTopology.node.map((node) => [node.name, node]));
    return { nodes, weights };
};
