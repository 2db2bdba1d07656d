import { gpuPays } from './gpu-check';

const WASM = { ms: 50, values: [0.5, -6, 3] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
    ['agrees and is faster', { ms: 10, values: [0.7, -6.2, 3.1] }, true],
    ['is hardly faster', { ms: 40, values: WASM.values }, false],
    ['disagrees', { ms: 10, values: [1.2, -6, 3] }, false],
    ['loses a number', { ms: 10, values: [0.5, NaN, 3] }, false],
])('judges a GPU that %s', async (_, gpu, pays) => {
    const load = async (_name, accelerator) => ({
        run: async () => {
            const { ms, values } = accelerator === 'webgpu' ? gpu : WASM;
            jest.advanceTimersByTime(ms);
            return [Float32Array.from(values)];
        },
    });
    expect(await gpuPays(load)).toBe(pays);
});
