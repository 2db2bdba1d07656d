import { viewSchema } from '~/contract/report';

import { pictureOf } from '.';
import { viewsStrip } from './strips';

const stretch = { startSec: 100, endSec: 200 };
const pathsOf = ({ drawing }, colour) =>
    drawing.marks.filter(({ fill }) => fill === colour).map(({ d }) => d);

test('the strip’s whole seconds add up to the stretch', () => {
    const viewSec = {
        ...Object.fromEntries(viewSchema.options.map((view) => [view, 0])),
        ...{ usable: 33.4, feet_out: 33.3, off_frame: 33.3 },
    };
    const { legend } = viewsStrip({ views: [], viewSec, stretch });
    expect(legend.map(({ label, value }) => `${label} ${value}`)).toEqual([
        'Clear view 0:33',
        'Feet out of frame 0:34',
        'Off-frame 0:33',
    ]);
});

test('the ribbon puts each stance at its time and leaves unseen time empty', () => {
    const spans = [
        { startSec: 100, endSec: 125, stance: 'orthodox' },
        { startSec: 150, endSec: 160, stance: 'southpaw' },
    ];
    const [lane] = pictureOf({ kind: 'stance_ribbon', spans }, stretch).lanes;
    expect(pathsOf(lane, 'accent')).toEqual(['M0 0h250v44h-250Z']);
    expect(pathsOf(lane, 'text')).toEqual(['M500 0h100v44h-100Z']);
});

test('a hand that was hidden is drawn neither up nor down', () => {
    const steps = [{ ...stretch, lead: 'low', rear: null }];
    const [lead, rear] = pictureOf({ kind: 'guard_timeline', steps }, stretch).lanes;
    expect(pathsOf(lead, 'accent')).toHaveLength(1);
    expect([...pathsOf(rear, 'accent'), ...pathsOf(rear, 'text')]).toEqual([]);
});

test.each(['lead', 'rear'])(
    'a right %s hand is on the left of the figure that faces us',
    (role) => {
        const shares = { high: 0, chin: 0.2, chest: 0.8, low: 0 };
        const hands = [{ role, side: 'right', seenShare: 0.9, usual: 'chest', shares }];
        const figure = pictureOf({ kind: 'guard_figure', hands }, stretch);
        const at = (words) => figure.drawing.captions.find(({ text }) => text === words).x;
        expect(at(`Right (${role})`)).toBeLessThan(at('Not seen enough'));
        expect([...pathsOf(figure, 'accent'), ...pathsOf(figure, 'text')]).toHaveLength(1);
    },
);

test('the feet claim no weight or length that was not assessed', () => {
    const feet = { kind: 'feet', leadSide: 'right', length: null, weight: null };
    const bare = pictureOf(feet, stretch);
    expect(bare.alt).toBe('Right foot forward.');
    expect(pathsOf(bare, 'text')).toEqual([]);
    expect(pictureOf({ ...feet, length: 'long', weight: 'back' }, stretch).alt).toBe(
        'Right foot forward, long stance, weight over the back foot.',
    );
});
