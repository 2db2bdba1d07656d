import { formatClock } from '~/contract/time';
import { buildReport } from '~/engine/findings';
import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';
import { scout } from '~/test/bouts/scout';

import { BANNER } from '../labels';
import { renderSharedPage } from './page';
import { printTitle, renderPrintDocument } from './print';

const TYPED = `</title><img src=x onerror="alert('1')"> &amp; 🥊 บัวขาว نسيم`;

const { report } = scout(SAMPLE_CLIP.script, { framesPerSec: 15 });
const [shown] = report.findings.filter(({ timestamps }) => timestamps.length > 0);
const content = {
    report,
    opponentName: TYPED,
    fightDate: '2026-03-01',
    hiddenFindingIds: [],
    notes: [
        { tSec: 63, text: `Note ${TYPED}` },
        { tSec: 1, text: 'Early note' },
    ],
    keyFrames: [{ tSec: shown.timestamps[0], jpegBase64: 'AAAA', src: '/frame' }],
};
const video = { state: 'ready', src: '/video', width: 640, height: 360, daysLeft: 30 };

const page = (change = {}, state = 'ready') =>
    renderSharedPage({ ...content, ...change }, { ...video, state });
const print = (change = {}) =>
    renderPrintDocument({ ...content, ...change }, [{ weight: 400, base64: 'AA' }]);
const textOf = (html) =>
    html
        .replace(/<(style|script)>[^]*?<\/\1>|<[^>]*>/g, ' ')
        .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
        .replace(/[ \n]+/g, ' ');

describe.each([
    ['the shared page', page],
    ['the print document', print],
])('%s', (_, render) => {
    test('has the summary, then every tab, then the notes in order', () => {
        const text = textOf(render());
        expect(text).toMatch(
            /1 Mar 2026.* Top habits .* Stance .* Hands .* Punches .* Movement .* Pressure .* 0:01 Early note 1:03 Note/,
        );
        expect(text).toContain(BANNER);
        for (const finding of report.findings) {
            expect(text).toContain(finding.reliabilityReason);
            if (finding.reliability !== 'not_assessed') expect(text).toContain(finding.text);
            for (const tSec of finding.timestamps.slice(0, 6))
                expect(text).toContain(formatClock(tSec));
        }
    });

    test('shows names and notes as typed, and never as markup', () => {
        const html = render();
        expect(textOf(html)).toContain(` ${TYPED} Scouting report`);
        expect(textOf(html)).toContain(`Note ${TYPED}`);
        expect(html).not.toContain('<img src=x');
    });

    test('puts each caption beside its own time', () => {
        const timestamps = [70, 60, 50, 40, 30, 20, 10, 5];
        const captions = timestamps.map((tSec) => `Switch at ${tSec} s.`);
        const findings = [{ ...shown, timestamps, captions }];
        const text = textOf(render({ report: { ...report, findings } }));
        for (const tSec of timestamps)
            expect(text).toContain(`${formatClock(tSec)} Switch at ${tSec} s.`);
    });

    test('leaves out hidden findings and their frames', () => {
        expect(render()).toContain('<img');
        const html = render({ hiddenFindingIds: report.findings.map(({ id }) => id) });
        expect(textOf(html)).not.toContain(shown.text);
        expect(html).not.toContain('<img');
    });

    test('has reasons, and no chip, figure or table, when nothing is assessed', () => {
        const empty = buildReport([], { discipline: 'bjj', stretch: report.stretch, rounds: null });
        const html = render({ report: empty, notes: [], keyFrames: [] });
        for (const { reason } of empty.tabs) expect(textOf(html)).toContain(reason);
        expect(textOf(html)).toMatch(/Not assessed.*Not applicable/);
        expect(html).not.toMatch(/class="(chip|figures)"|<table/);
    });
});

test('a chip starts two seconds early, and is a button only when there is a video', () => {
    expect(page()).toMatch(/data-start="61.000">\s*1:03/);
    expect(page()).toMatch(/data-start="0.000">\s*0:01/);
    expect(page({}, 'expired')).not.toMatch(/<video|<button/);
});

test('the print document has no script and loads nothing', () => {
    expect(print({ opponentName: 'A', notes: [] })).not.toMatch(
        /<script|<link|(src="|url\()(?!data:)/,
    );
});

test('the PDF is named after the opponent and the fight', () => {
    expect(printTitle({ ...content, opponentName: 'Buakaw' })).toBe(
        'Tapework - Buakaw - 2026-03-01',
    );
});
