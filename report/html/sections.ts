import { arrangeReport, keyFrameOf, type TabContent } from '../arrange';
import { TAB_STATE_LABELS, WORDS } from '../labels';
import { viewsStrip } from '../pictures/strips';
import type { FrameImage, Medium, ReportContent } from './content';
import { findingCard, frameImage, habitCard, leadCard, notAssessedCard } from './findings';
import { inGroupsOf, rows, type Section } from './layout';
import { html, type Content } from './markup';
import { pictureCard } from './pictures';
import { punchCards } from './punches';

const FRAMES_PER_ROW = 4;

const tabBlocks = (
    content: TabContent,
    frames: readonly FrameImage[],
    medium: Medium,
): Content[] => {
    const { tab, lead, pictures, table, others, withheld } = content;
    if (tab.state === 'not_assessed') return [notAssessedCard([tab])];
    if (tab.state === 'not_applicable') {
        return [html`<p class="plain"><b>${TAB_STATE_LABELS[tab.state]}.</b> ${tab.reason}</p>`];
    }
    return [
        lead && leadCard(lead, keyFrameOf(lead, frames), medium),
        ...(table ? punchCards(table) : []),
        ...rows(pictures.map(pictureCard)),
        ...rows(others.map((finding) => findingCard(finding, medium))),
        withheld.length > 0 &&
            notAssessedCard(
                withheld.map((claim) => ({ ...claim, reason: claim.reliabilityReason })),
            ),
    ];
};

/** Each frame under the title of the finding that it shows. A hidden finding's frame is left out. */
const frameBlocks = (
    tabs: TabContent[],
    frames: readonly FrameImage[],
    medium: Medium,
): Content[] => {
    const shown = tabs.flatMap(({ lead, others }) => (lead ? [lead, ...others] : []));
    const tiles = [...frames]
        .sort((a, b) => a.tSec - b.tSec)
        .flatMap((frame) => {
            const finding = shown.find((each) => keyFrameOf(each, [frame]));
            if (!finding) return [];
            return html`<figure>
                ${frameImage(frame, medium)}
                <figcaption>${medium.chip(frame.tSec)} ${finding.title}</figcaption>
            </figure>`;
        });
    return inGroupsOf(FRAMES_PER_ROW, tiles).map((row) => html`<div class="frames">${row}</div>`);
};

const noteBlocks = (notes: ReportContent['notes'], medium: Medium): Content[] =>
    [...notes]
        .sort((a, b) => a.tSec - b.tSec)
        .map(
            ({ tSec, text }) =>
                html`<article class="note">
                    ${medium.chip(tSec)}<span dir="auto">${text}</span>
                </article>`,
        );

/** The whole report in reading order: the summary, every tab, the frames and the notes. */
export const reportSections = (content: ReportContent<FrameImage>, medium: Medium): Section[] => {
    const { report, hiddenFindingIds, keyFrames, notes } = content;
    const { habits, tabs } = arrangeReport(report, hiddenFindingIds);
    const [topHabit, ...otherHabits] = habits.map((habit, place) =>
        habitCard(habit, place === 0, medium),
    );

    const sections = [
        {
            id: 'summary',
            title: topHabit ? WORDS.topHabits : 'Summary',
            blocks: [topHabit, ...rows(otherHabits), pictureCard(viewsStrip(report))],
        },
        ...tabs.map((each) => ({
            id: each.tab.aspect,
            title: each.label,
            blocks: tabBlocks(each, keyFrames, medium),
        })),
        { id: 'frames', title: 'Key frames', blocks: frameBlocks(tabs, keyFrames, medium) },
        { id: 'notes', title: WORDS.notes, blocks: noteBlocks(notes, medium) },
    ];
    return sections.filter(({ blocks }) => blocks.length > 0);
};
