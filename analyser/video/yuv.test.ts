import { yuvToPicture } from './yuv';

const PLANAR = [
    { offset: 0, stride: 2 },
    { offset: 4, stride: 1 },
    { offset: 5, stride: 1 },
];

const convert = (bytes, differences, size = { width: 2, height: 2 }) => {
    const plain = {
        width: 2,
        height: 2,
        planes: PLANAR,
        rotation: 0,
        flip: false,
        fullRange: true,
    };
    return [
        ...yuvToPicture({ ...plain, bytes: Uint8Array.from(bytes), ...differences }, size).data,
    ];
};
const reds = (pixels) => pixels.filter((_level, index) => index % 4 === 0);
const ONE_PIXEL = { width: 1, height: 1 };

test.each([
    [0, false, [1, 2, 3, 4]],
    [90, false, [3, 1, 4, 2]],
    [180, false, [4, 3, 2, 1]],
    [270, false, [2, 4, 1, 3]],
    [0, true, [2, 1, 4, 3]],
    [90, true, [1, 3, 2, 4]],
])('turns by %i degrees, then flips: %s', (rotation, flip, expected) => {
    expect(reds(convert([1, 2, 3, 4, 128, 128], { rotation, flip }))).toEqual(expected);
});

test('averages when it shrinks', () => {
    expect(convert([0, 40, 80, 120, 128, 128], {}, ONE_PIXEL)).toEqual([60, 60, 60, 255]);
});

test.each([
    ['bt709', false, [63, 102, 240]],
    ['smpte170m', false, [81, 90, 240]],
    ['bt470bg', true, [76, 85, 255]],
])('reads pure red as %s gives it, full range: %s', (matrix, fullRange, [y, u, v]) => {
    const pixel = convert([y, y, y, y, u, v], { matrix, fullRange }, ONE_PIXEL);
    expect(pixel).toEqual([255, 0, 0, 255].map((level) => expect.closeTo(level, -0.5)));
});

test('reads the interleaved chroma of a phone’s decoder as it reads planes', () => {
    const [luma, size] = [Array(8).fill(120), { width: 4, height: 2 }];
    const lumaPlane = { offset: 0, stride: 4 };
    const planes = [lumaPlane, { offset: 8, stride: 2 }, { offset: 10, stride: 2 }];
    const interleaved = [lumaPlane, { offset: 8, stride: 4 }];
    const expected = convert([...luma, 90, 170, 200, 60], { ...size, planes }, size);
    expect(reds(expected).slice(0, 4)).toEqual([233, 233, 13, 13]);
    expect(convert([...luma, 90, 200, 170, 60], { ...size, planes: interleaved }, size)).toEqual(
        expected,
    );
});
