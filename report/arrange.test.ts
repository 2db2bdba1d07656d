import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';
import { scout } from '~/test/bouts/scout';
import { aFinding } from '~/test/reports/finding';

import { arrangeReport, keyFrameOf } from './arrange';

const unseen = { reliability: 'not_assessed', timestamps: [], importance: 0 };
const feet = {
    kind: 'feet',
    leadSide: 'left',
    length: null,
    weight: 'front',
    restsOn: ['stance.weight'],
};
const report = {
    stretch: { startSec: 0, endSec: 60 },
    phases: [],
    punchStats: [],
    tabs: [
        { state: 'assessed', aspect: 'stance', charts: [feet] },
        { state: 'not_assessed', aspect: 'hands', reason: 'Hands were hidden.' },
    ],
    findings: [
        aFinding('stance.weight', { importance: 0.9 }),
        aFinding('stance.main'),
        aFinding('stance.length', unseen),
        aFinding('hands', unseen),
    ],
};

test('a tab leads with its first finding, and keeps what was not assessed apart', () => {
    expect(arrangeReport(report, []).tabs).toMatchObject([
        {
            lead: { id: 'stance.weight' },
            pictures: [{ title: 'Feet and weight' }],
            others: [{ id: 'stance.main' }],
            withheld: [{ id: 'stance.length' }],
        },
        { label: 'Hands', lead: null, pictures: [], table: null, others: [], withheld: [] },
    ]);
});

test('a hidden finding leaves the habits and its tab, and takes its drawing along', () => {
    const { habits, tabs } = arrangeReport(report, ['stance.weight']);
    expect(habits).toMatchObject([{ id: 'stance.main' }]);
    expect(tabs[0]).toMatchObject({
        lead: { id: 'stance.main' },
        pictures: [],
        others: [],
        hidden: [{ id: 'stance.weight' }],
    });
});

test('a finding has only the frame of its own first example', () => {
    const frames = [{ tSec: 3 }, { tSec: 7.5 }];
    expect(keyFrameOf(aFinding('hands', { timestamps: [7.5, 3] }), frames)).toBe(frames[1]);
    expect(keyFrameOf(aFinding('hands', { timestamps: [7.6, 3] }), frames)).toBeUndefined();
});

test('hiding the count of strikes hides their table', () => {
    const scouted = scout(SAMPLE_CLIP.script).report;
    const punches = (hidden) =>
        arrangeReport(scouted, hidden).tabs.find(({ label }) => label === 'Punches');
    const { lead, table } = punches([]);
    expect(table.total).toBeGreaterThan(0);
    expect(punches([lead.id]).table).toBeNull();
});
