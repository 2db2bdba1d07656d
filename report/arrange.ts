import { ASPECT_LABELS } from '~/contract/disciplines';
import type { Finding, Report, Tab } from '~/contract/report';

import { pictureOf } from './pictures';
import type { Picture } from './pictures/picture';
import { punchTable, type PunchTable } from './punch-table';
import { topHabits } from './top-habits';

/** A finding shows this many chips before "Show all". */
export const FIRST_CHIPS = 6;

/** A tab in reading order. One that is not assessed has only its `tab` and `label`. */
export interface TabContent {
    tab: Tab;
    label: string;
    /** The tab's answer, shown large with its KeyFrame. */
    lead: Finding | null;
    pictures: Picture[];
    table: PunchTable | null;
    others: Finding[];
    /** Claims that the footage could not carry. */
    withheld: Finding[];
    /** Hidden by the user. Only the app lists them, to bring them back. */
    hidden: Finding[];
}

export interface ArrangedReport {
    habits: Finding[];
    tabs: TabContent[];
}

/** The finding that the strike table and the pace chart spell out. */
const STRIKE_COUNT = 'punches.output';

const isAssessed = ({ reliability }: Finding) => reliability !== 'not_assessed';

/** Settles what is shown and in which order, for the app, the PDF and the shared page alike. */
export const arrangeReport = (report: Report, hiddenIds: readonly string[]): ArrangedReport => {
    const isHidden = (id: string) => hiddenIds.includes(id);
    const tabs = report.tabs.map((tab): TabContent => {
        const open = tab.state === 'assessed';
        const inTab = report.findings.filter(({ aspect }) => open && aspect === tab.aspect);
        const visible = inTab.filter(({ id }) => !isHidden(id));
        const [lead = null, ...others] = visible.filter(isAssessed);
        const charts = open ? tab.charts.filter(({ restsOn }) => !restsOn.some(isHidden)) : [];
        return {
            tab,
            label: ASPECT_LABELS[tab.aspect],
            lead,
            pictures: charts.map((chart) => pictureOf(chart, report.stretch)),
            table:
                open && tab.aspect === 'punches' && !isHidden(STRIKE_COUNT)
                    ? punchTable(report)
                    : null,
            others,
            withheld: visible.filter((finding) => !isAssessed(finding)),
            hidden: inTab.filter(({ id }) => isHidden(id)),
        };
    });
    return { tabs, habits: topHabits(report.findings.filter(({ id }) => !isHidden(id))) };
};

/** The frame of a finding's clearest example, when one was kept. */
export const keyFrameOf = <Frame extends { tSec: number }>(
    { timestamps }: Finding,
    keyFrames: readonly Frame[],
): Frame | undefined => keyFrames.find(({ tSec }) => tSec === timestamps[0]);
