import { reportOn, rowsOf } from '~/test/bouts/report-on';

import { afterStrikingKind } from '../../measures/movement/after-striking';
import { moveKind } from '../../measures/movement/moves';
import { retreatKind } from '../../measures/movement/retreats';

const MOVES = rowsOf(moveKind, { forward: 8, back: 3, left: 1 });

it('needs five moves', () => {
    expect(reportOn(rowsOf(moveKind, { back: 4 })).tab('movement').state).toBe('not_assessed');
    expect(reportOn(rowsOf(moveKind, { back: 5 })).tab('movement').state).toBe('assessed');
});

it('names a habit, with chips that show only that habit', () => {
    const { text, timestamps } = reportOn(MOVES).finding('movement.direction');
    expect(text).toBe(
        'On the move, usually comes forward: 8 of 12 moves. Also goes back (3) and circles (1).',
    );
    expect(timestamps).toEqual(MOVES.slice(0, 8).map(({ tSec }) => tSec));
});

it('calls an even mix no habit, and offers no idea for it', () => {
    const finding = reportOn(rowsOf(moveKind, { forward: 6, back: 5 })).finding(
        'movement.direction',
    );
    expect(finding).toMatchObject({
        text: expect.stringContaining('no clear habit'),
        importance: 0,
    });
    expect(finding.idea).toBeUndefined();
});

it.each([
    [{ left: 1, right: 9 }, 'Usually circles to the fighter’s own right: 9 of 10 sideways moves.'],
    [
        { left: 7, right: 3 },
        'Favours neither side clearly: 7 of 10 sideways moves went to the fighter’s own left.',
    ],
])('words circling of %j', (counts, text) => {
    expect(reportOn(rowsOf(moveKind, counts)).finding('movement.circling').text).toBe(text);
});

it('withholds a claim with under five chances, and its chart, and keeps the rest', () => {
    const { finding, tab } = reportOn([
        ...MOVES,
        ...rowsOf(retreatKind, { straight: 5 }),
        ...rowsOf(afterStrikingKind, { stays: 4 }),
    ]);
    expect(finding('movement.straight_retreats').text).toContain(
        'goes back in a straight line: 5 of 5',
    );
    expect(finding('movement.after_striking').reliability).toBe('not_assessed');
    expect(tab('movement').charts.map(({ restsOn }) => restsOn)).toEqual([['movement.direction']]);
});

it('doubts straight retreats where the camera showed no sideways move at all', () => {
    const retreats = rowsOf(retreatKind, { straight: 6 });
    const findingWith = (moves) =>
        reportOn([...moves, ...retreats]).finding('movement.straight_retreats');
    expect(findingWith(rowsOf(moveKind, { back: 6 }))).toMatchObject({
        text: expect.stringContaining('low camera'),
        importance: 0,
    });
    expect(findingWith(rowsOf(moveKind, { back: 6 })).idea).toBeUndefined();
    expect(findingWith(MOVES).text).not.toContain('low camera');
});

it('says nothing of striking in BJJ', () => {
    const { finding } = reportOn(MOVES, 'bjj');
    expect(finding('movement.after_striking')).toBeUndefined();
    expect(finding('movement.direction').idea).toBeUndefined();
});
