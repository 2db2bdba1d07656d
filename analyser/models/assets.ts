export interface InputSize {
    width: number;
    height: number;
}

/** MultiPose is converted for two input sizes, which share their weights. Sides are multiples of 32. */
export const MOVENET_SIZES = {
    moveNetWide: { width: 256, height: 160 },
    moveNetSquare: { width: 160, height: 160 },
} satisfies Record<string, InputSize>;

export const THUNDER_SIZE: InputSize = { width: 192, height: 192 };

export type ModelName = keyof typeof MOVENET_SIZES | 'thunder' | 'blazePose';

export const MODEL_FILE_NAMES = [
    'moveNetWide',
    'moveNetSquare',
    'moveNetWeights',
    'moveNetHeads',
    'thunder',
    'thunderHeads',
    'blazePose',
] as const;
export type ModelFileName = (typeof MODEL_FILE_NAMES)[number];

/** Gives a copy, which the caller may discard. */
export type ReadModelFile = (name: ModelFileName) => Promise<ArrayBuffer>;

/** `fast` needs relaxed SIMD, which WebKit lacks. */
type RuntimeBuild = 'fast' | 'compat';

/** What the build packs into the page, each gzipped across elements with its name as class. */
export type AssetName =
    ModelFileName | `litert-${RuntimeBuild}-${'js' | 'wasm'}` | 'worker' | 'conductor';
