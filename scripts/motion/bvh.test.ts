import { parseBvh } from './bvh';

const ARM = `HIERARCHY
ROOT Shoulder
{
    OFFSET 9 9 9
    CHANNELS 6 Xposition Yposition Zposition Zrotation Xrotation Yrotation
    JOINT Elbow
    {
        OFFSET 2 0 0
        CHANNELS 3 Zrotation Xrotation Yrotation
        End Site
        {
            OFFSET 1 0 0
        }
    }
}
MOTION
Frames: 3
Frame Time: 0.25
0 5 0 0 0 0 0 0 0
0 5 0 90 0 0 90 0 0
0 5 0 90 0 90 0 0 0
`.replaceAll('\n', '\r\n');

const near = (...place) => place.map((part) => expect.closeTo(part));

test('turns add up along the bones, in the order of the channels', () => {
    expect(parseBvh(ARM, 4).frames.map(({ ElbowEnd }) => ElbowEnd)).toEqual([
        near(3, 5, 0),
        near(-1, 7, 0),
        near(0, 5, -3),
    ]);
});

test('a fast capture is thinned', () => {
    expect(parseBvh(ARM, 2)).toMatchObject({ framesPerSec: 2, frames: [{}, {}] });
});
