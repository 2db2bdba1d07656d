import { reportOn, rowsOf } from '~/test/bouts/report-on';

import { stanceKind, stanceWindowKind } from '../../measures/stance/stance-windows';
import { switchKind } from '../../measures/stance/switches';
import { slowMotionKind } from '../../measures/view/kinds';

const standing = (windows) => [
    ...rowsOf(stanceKind, windows).map((row) => ({ ...row, endSec: row.tSec + 2 })),
    ...rowsOf(stanceWindowKind, windows, { opponent: 'orthodox', opponentConfidence: 1 }),
];

test('an even split names no one stance, lead hand or matchup', () => {
    const { finding } = reportOn(standing({ orthodox: 15, southpaw: 15 }));
    expect(finding('stance.main').text).toBe(
        'Seen in both stances: orthodox for 50% of the 1:00 in which the stance could be read. Southpaw for 50%.',
    );
    expect(finding('stance.lead-hand').figures[0].value).toBe('Either');
    expect(finding('stance.matchup').figures[0].value).toBe('Mixed');
});

test.each([
    [{ square: 30 }, /^Square: 100%/],
    [{ square: 27, orthodox: 3 }, /^Square: 90%/],
])('a grappler who stands %j is square, with no lead hand and no lapse', (windows, text) => {
    const { finding, tab } = reportOn(standing(windows), 'grappling');
    expect(finding('stance.main').text).toMatch(text);
    expect(finding('stance.lead-hand').reliability).toBe('not_assessed');
    expect(finding('stance.squares-up')).toBeUndefined();
    expect(tab('stance').charts.map(({ kind }) => kind)).toEqual(['stance_ribbon']);
});

test('a change of stance in slow motion is no switch', () => {
    const { finding } = reportOn([
        ...standing({ southpaw: 2, orthodox: 28 }),
        ...rowsOf(switchKind, { southpaw: 1, orthodox: 1 }, { after: null, firstStrike: null }),
        slowMotionKind.write({ tSec: 0, endSec: 8, value: 'likely', confidence: 1, detail: {} }),
    ]);
    expect(finding('stance.switches').text).toMatch(/^No switch seen/);
});
