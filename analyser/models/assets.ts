export interface InputSize {
    width: number;
    height: number;
}

/** MoveNet is converted once for each effort. Sides are multiples of 32. */
export const MOVENET_SIZES = {
    quick: { width: 256, height: 160 },
    thorough: { width: 512, height: 288 },
} satisfies Record<string, InputSize>;
export type MoveNetSize = keyof typeof MOVENET_SIZES;

export const MODEL_FILE_NAMES = [
    'movenet-quick',
    'movenet-thorough',
    'movenet-weights',
    'blazepose',
] as const;
export type ModelFiles = Record<(typeof MODEL_FILE_NAMES)[number], Blob>;

/** `fast` needs relaxed SIMD, which WebKit lacks. */
export type RuntimeBuild = 'fast' | 'compat';

/** What the build packs into the page, each gzipped in an element with its name as id. */
export type AssetName = keyof ModelFiles | `litert-${RuntimeBuild}-${'js' | 'wasm'}` | 'worker';
