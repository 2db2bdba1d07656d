import { refuse } from '~/analyser/protocol/refusal';
import { VIDEO_LIMITS } from '~/contract/limits';

import { createVideos } from './videos';

const pickWith = async ({ sizeBytes = VIDEO_LIMITS.maxBytes, ...failures }) => {
    const steps = [];
    const step = (name, result) => async () => {
        steps.push(name);
        if (failures[name]) throw failures[name];
        return result;
    };
    const candidate = {
        label: 'a.mov',
        sizeBytes,
        keep: step('keep', 'kept'),
        discard: step('discard'),
    };
    const videos = createVideos(
        { fromGallery: async () => candidate },
        { inspect: step('inspect', 'facts') },
    );
    return [await videos.pick().catch(({ code }) => code), ...steps];
};

test('keeps a video after it has passed its checks', async () => {
    const video = { name: 'kept', label: 'a.mov', facts: 'facts' };
    expect(await pickWith({})).toEqual([{ kind: 'picked', video }, 'inspect', 'keep']);
});

test.each([
    [{ sizeBytes: VIDEO_LIMITS.maxBytes + 1 }, ['too_large', 'discard']],
    [{ inspect: refuse.tooShort(5) }, ['too_short', 'inspect', 'discard']],
    [{ keep: refuse.noRoom() }, ['no_room', 'inspect', 'keep', 'discard']],
])('stops at the first refusal and leaves nothing behind (%#)', async (trouble, expected) => {
    expect(await pickWith(trouble)).toEqual(expected);
});
