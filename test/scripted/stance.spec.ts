import { commonest } from '~/engine/commonest';
import { gatherEvidence } from '~/engine/findings/evidence';
import { footworkRows } from '~/engine/findings/stance/footwork';
import { weightRows } from '~/engine/findings/stance/weight';
import { between } from '~/engine/spans';

import { answersFor } from '../bouts/answers';
import { SAMPLE_CLIP } from '../bouts/clips/sample';
import { STANCE_CLIP } from '../bouts/clips/stance';
import { expect, test } from './fixture';

test('switches are timed within 0.5 s, and a shift of 1.5 s is none', async ({ analyse }) => {
    const { mainStance, findings } = await analyse(SAMPLE_CLIP);
    // The first two changes are the shift.
    const held = SAMPLE_CLIP.script.target.filter((move) => 'stance' in move).slice(2);
    const { timestamps } = findings.find(({ id }) => id === 'stance.switches');
    expect(mainStance).toBe('orthodox');
    expect(timestamps).toEqual(held.map(({ at }) => expect.closeTo(at, 0)));
});

test('a mirrored video reads as the opposite stance', async ({ analyse }) => {
    expect((await analyse(STANCE_CLIP)).mainStance).toBe('southpaw');
    expect((await analyse(STANCE_CLIP, { mirrored: true })).mainStance).toBe('orthodox');
});

test('each weight and footwork is told apart', async ({ analyse }) => {
    const { measurements, setup } = await analyse(STANCE_CLIP);
    const evidence = gatherEvidence(measurements, setup);
    const { postures } = answersFor(STANCE_CLIP.script);
    const readIn = (rows) =>
        postures.map(
            ({ startSec, endSec }) =>
                commonest(between(rows, startSec, endSec), ({ kind }) => kind)?.value,
        );
    expect(readIn(weightRows(evidence, 'rest'))).toEqual(['front', 'centred', 'back']);
    expect(readIn(footworkRows(evidence))).toEqual(['bouncing', 'stepping', 'planted']);
});
