export interface InputSize {
    width: number;
    height: number;
}

/** Sides are multiples of 32. */
export const MOVENET_SIZE: InputSize = { width: 256, height: 160 };

export const MODEL_NAMES = ['moveNet', 'blazePose'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];
export type ModelFiles = Record<ModelName, Pick<Blob, 'arrayBuffer'>>;

/** `fast` needs relaxed SIMD, which WebKit lacks. */
export type RuntimeBuild = 'fast' | 'compat';

/** What the build packs into the page, each gzipped in an element with its name as id. */
export type AssetName = ModelName | `litert-${RuntimeBuild}-${'js' | 'wasm'}` | 'worker';
