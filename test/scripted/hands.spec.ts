import { gatherEvidence } from '~/engine/findings/evidence';
import { downTimeOf } from '~/engine/findings/hands/down-time';

import { answersFor } from '../bouts/answers';
import { MUAY_THAI_CLIP } from '../bouts/clips/muay-thai';
import { SAMPLE_CLIP } from '../bouts/clips/sample';
import { STANCE_CLIP } from '../bouts/clips/stance';
import { expect, test } from './fixture';

const textOf = ({ findings }, id) => findings.find((finding) => finding.id === id).text;

test('guard-down time is within 10%', async ({ analyse }) => {
    const { measurements, setup } = await analyse(SAMPLE_CLIP);
    const truth = answersFor(SAMPLE_CLIP.script).secondsWhen(({ lead }) => lead === 'low');
    const { downSec } = downTimeOf(gatherEvidence(measurements, setup), 'lead');
    expect(Math.abs(downSec - truth) / truth).toBeLessThanOrEqual(0.1);
});

test('a hand dropped on 6 of 10 jabs is reported so, within one', async ({ analyse }) => {
    expect(textOf(await analyse(SAMPLE_CLIP), 'hands.other-hand-jab')).toMatch(
        /^Drops the right \(rear\) hand when jabbing: [567] of the (9|10|11) jabs/,
    );
});

test('a tight guard reports no drops, though an arm swings with each kick', async ({ analyse }) => {
    const analysis = await analyse(MUAY_THAI_CLIP);
    expect(textOf(analysis, 'hands.lead-down')).toContain('No drops seen');
    expect(textOf(analysis, 'hands.rear-down')).toContain('No drops seen');
});

test('a hidden hand reports nothing', async ({ analyse }) => {
    const { findings, moments, strikes } = await analyse(STANCE_CLIP);
    const hands = findings.filter(({ aspect }) => aspect === 'hands').map(({ text }) => text);
    expect(moments.filter(({ rear }) => rear === 'down')).toEqual([]);
    expect(strikes.map(({ otherHand }) => otherHand)).not.toContain('down');
    expect(hands.join()).toContain('(lead) hand');
    expect(hands.join()).not.toMatch(/rear|both/);
});
