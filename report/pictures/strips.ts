import { cumsum } from 'd3-array';

import { guardBandSchema, roleSchema, stanceSchema, type ChartOf } from '~/contract/charts';
import { viewSchema, type Report, type View } from '~/contract/report';
import { formatClock, type Span } from '~/contract/time';

import { HAND_LABELS, STANCE_LABELS, VIEW_LABELS, WORDS } from '../labels';
import { rectPath, type Drawing, type LegendItem, type Mark, type StripPicture } from './picture';

const WIDTH = 1000;
const RIBBON_HEIGHT = 44;
const BAND_HEIGHT = 13;

const UNSEEN: LegendItem = { label: WORDS.notSeen, fill: 'raised' };

const lane = (height: number, marks: Mark[]): Drawing => ({
    width: WIDTH,
    height,
    marks: [{ d: rectPath(0, 0, WIDTH, height), fill: UNSEEN.fill }, ...marks.filter(({ d }) => d)],
    captions: [],
});

/** One path for any number of spans, so that a long fight costs no more elements than a short one. */
const blocks = (spans: readonly Span[], stretch: Span, y: number, height: number): string => {
    const scale = WIDTH / (stretch.endSec - stretch.startSec || 1);
    return spans
        .map(({ startSec, endSec }) =>
            rectPath((startSec - stretch.startSec) * scale, y, (endSec - startSec) * scale, height),
        )
        .join('');
};

// Height says the same as colour: the more that could be read, the taller.
const CLEAR = { fill: 'accent', opacity: 1, height: 1 } as const;
const PARTLY = { fill: 'accent', opacity: 0.5, height: 0.66 } as const;
const TANGLED = { fill: 'text', opacity: 0.85, height: 0.66 } as const;
const LOST = { fill: 'faint', opacity: 1, height: 0.3 } as const;
const SKIPPED = { fill: 'raised', opacity: 1, height: 1 } as const;

const VIEW_LOOKS = {
    usable: CLEAR,
    feet_out: PARTLY,
    hands_hidden: PARTLY,
    bad_angle: PARTLY,
    clinch_ground: TANGLED,
    too_small: LOST,
    hidden: LOST,
    off_frame: LOST,
    identity_doubtful: LOST,
    no_fight: SKIPPED,
    left_out: SKIPPED,
} satisfies Record<View, unknown>;

/** Accounts for every second of the analysed stretch. */
export const viewsStrip = ({
    views,
    viewSec,
    stretch,
}: Pick<Report, 'views' | 'viewSec' | 'stretch'>): StripPicture => {
    const marks = viewSchema.options.map((view) => {
        const { height, ...paint } = VIEW_LOOKS[view];
        const spans = views.filter((span) => span.view === view);
        const top = RIBBON_HEIGHT * (1 - height);
        return { d: blocks(spans, stretch, top, RIBBON_HEIGHT - top), ...paint };
    });
    // Rounding the running total makes the whole seconds add up to the stretch.
    const reached = cumsum(viewSchema.options.map((view) => viewSec[view])).map(Math.round);
    const legend = viewSchema.options.flatMap((view, index) => {
        const seconds = reached[index] - (reached[index - 1] ?? 0);
        const { fill, opacity } = VIEW_LOOKS[view];
        const item = { label: VIEW_LABELS[view], value: formatClock(seconds), fill, opacity };
        return seconds > 0 ? [item] : [];
    });
    const lanes = [{ drawing: lane(RIBBON_HEIGHT, marks) }];
    return { kind: 'strip', title: 'What the camera saw', stretch, lanes, legend };
};

const STANCE_FILLS = { orthodox: 'accent', southpaw: 'text', square: 'faint' } as const;

export const stanceStrip = ({ spans }: ChartOf<'stance_ribbon'>, stretch: Span): StripPicture => {
    const held = stanceSchema.options
        .map((stance) => ({ stance, spans: spans.filter((span) => span.stance === stance) }))
        .filter((each) => each.spans.length > 0);
    const marks = held.map((each) => ({
        d: blocks(each.spans, stretch, 0, RIBBON_HEIGHT),
        fill: STANCE_FILLS[each.stance],
    }));
    return {
        kind: 'strip',
        title: 'Stance along the fight',
        stretch,
        lanes: [{ drawing: lane(RIBBON_HEIGHT, marks) }],
        legend: [
            ...held.map(({ stance }) => ({
                label: STANCE_LABELS[stance],
                fill: STANCE_FILLS[stance],
            })),
            UNSEEN,
        ],
    };
};

export const BAND_FILLS = { high: 'text', chin: 'text', chest: 'accent', low: 'accent' } as const;

export const guardStrip = ({ steps }: ChartOf<'guard_timeline'>, stretch: Span): StripPicture => {
    const bands = guardBandSchema.options;
    const height = bands.length * BAND_HEIGHT;
    const guardLine: Mark = { d: rectPath(0, height / 2 - 0.5, WIDTH, 1), fill: 'faint' };
    const lanes = roleSchema.options.map((role) => {
        const marks = bands.map((band, row) => {
            const inBand = steps.filter((step) => step[role] === band);
            const d = blocks(inBand, stretch, row * BAND_HEIGHT + 2, BAND_HEIGHT - 4);
            return { d, fill: BAND_FILLS[band] };
        });
        return { label: HAND_LABELS[role], drawing: lane(height, [guardLine, ...marks]) };
    });
    return {
        kind: 'strip',
        title: 'Guard height along the fight',
        stretch,
        lanes,
        legend: [
            { label: 'Up: high or chin', fill: BAND_FILLS.chin },
            { label: 'Down: chest or low', fill: BAND_FILLS.low },
            UNSEEN,
        ],
    };
};
