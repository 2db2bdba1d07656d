import { createInput, crop, placeOnPicture } from './crop';

/** Red counts the columns and green the rows. */
const picture = {
    width: 200,
    height: 100,
    data: new Uint8ClampedArray(200 * 100 * 4).map(
        (_, at) => [(at >> 2) % 200, Math.floor(at / 800), 255, 255][at % 4],
    ),
};

it.each([0, 0.7, -2])('samples where placeOnPicture points, turned by %d', (turn) => {
    const region = { centre: { x: 1.2, y: 0.5 }, width: 0.6, height: 0.3, turn };
    const input = createInput({ width: 8, height: 4 }, 0);
    crop(picture, region, input);
    const [red, green, blue] = input.values.subarray((3 * 8 + 6) * 3);
    const { x, y } = placeOnPicture(region, 6.5 / 8, 3.5 / 4);
    expect(Math.abs(red * 255 + 0.5 - x * 100)).toBeLessThan(0.6);
    expect(Math.abs(green * 255 + 0.5 - y * 100)).toBeLessThan(0.6);
    expect(blue).toBeCloseTo(1);
});

it('is black beyond the picture', () => {
    const input = createInput({ width: 2, height: 1 }, -1);
    crop(picture, { centre: { x: 0, y: 0.5 }, width: 1, height: 0.5, turn: 0 }, input);
    expect([input.values[2], input.values[5]]).toEqual([-1, 1]);
});
