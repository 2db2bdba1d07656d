import type { Aspect, Discipline } from '~/contract/disciplines';
import type { Measurement } from '~/contract/measurement';
import type { Report } from '~/contract/report';
import { buildReport } from '~/engine/findings';
import type { Kind } from '~/engine/measures/kind';
import { viewKind } from '~/engine/measures/view/kinds';

/** A report, with ways to look its parts up. */
export const openReport = (report: Report) => ({
    report,
    tab: (aspect: Aspect) => report.tabs.find((tab) => tab.aspect === aspect),
    finding: (id: string) => report.findings.find((finding) => finding.id === id),
});

/** So many rows of each value, 2 s apart. */
export const rowsOf = (
    kind: Kind<string, object>,
    counts: Record<string, number>,
    detail = {},
): Measurement[] =>
    Object.entries(counts)
        .flatMap(([value, count]) => Array<string>(count).fill(value))
        .map((value, index) => kind.write({ tSec: 2 * index, value, confidence: 0.9, detail }));

/** The report on a minute in full view that gave only these rows. */
export const reportOn = (rows: Measurement[], discipline: Discipline = 'boxing') => {
    const inView = viewKind.write({
        tSec: 0,
        endSec: 60,
        value: 'usable',
        confidence: 1,
        detail: {},
    });
    const stretch = { startSec: 0, endSec: 60 };
    return openReport(buildReport([inView, ...rows], { discipline, stretch, rounds: null }));
};
