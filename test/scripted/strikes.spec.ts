import { answersFor } from '../bouts/answers';
import { MUAY_THAI_CLIP } from '../bouts/clips/muay-thai';
import { SAMPLE_CLIP } from '../bouts/clips/sample';
import { expect, test } from './fixture';

/** `closeTo` takes decimal places; this many allow a quarter of a second. */
const QUARTER_SECOND = 0.3;

const scripted = ({ script }) =>
    answersFor(script).strikes.map(({ at, strike, limb }) => ({
        tSec: expect.closeTo(at, QUARTER_SECOND),
        type: strike,
        limb,
    }));

for (const [discipline, discarded] of [
    ['muay_thai', []],
    ['kickboxing', ['elbow']],
    ['boxing', ['elbow', 'kick', 'knee']],
]) {
    test(`one bout read as ${discipline} gives just the strikes that it counts`, async ({
        analyse,
    }) => {
        const { strikes } = await analyse(MUAY_THAI_CLIP, { discipline });
        expect(strikes).toMatchObject(
            scripted(MUAY_THAI_CLIP).filter(({ type }) => !discarded.includes(type)),
        );
    });
}

test('every punch of the sample is found with its hand, and nothing else', async ({ analyse }) => {
    const { strikes } = await analyse(SAMPLE_CLIP);
    const thrown = scripted(SAMPLE_CLIP);
    expect(strikes).toMatchObject(thrown.map(({ tSec, limb }) => ({ tSec, limb })));
    // From the side, a hook with the far arm looks much like a short jab.
    expect(
        thrown.filter(({ type }, index) => strikes[index].type !== type).length,
    ).toBeLessThanOrEqual(1);
});
