import { memoryTrack } from '~/analyser/protocol/memory-track';
import { encodeMomentPages } from '~/engine/track/kept-moments';

import { markFrames } from './mark-frames';

const UNREAD = { torso: null, stance: null, leadSide: null, lead: null, rear: null, lines: null };
const moment = (tSec, box) => ({ ...UNREAD, tSec, box, joints: {} });

test('a frame is marked only where the fighter was tracked, and within the picture', async () => {
    const track = memoryTrack();
    const moments = [moment(2, null), moment(15, [-0.25, 0.25, 0.5, 1.25])];
    for (const page of encodeMomentPages({ startSec: 0, endSec: 30 }, moments)) {
        await track.write(...page);
    }
    const frames = [2, 15, 20].map((tSec) => ({ tSec, jpegBase64: '' }));

    const marked = await markFrames(frames, track);

    expect(marked.map(({ box }) => box)).toEqual([undefined, [0, 0.25, 0.5, 1], undefined]);
});
