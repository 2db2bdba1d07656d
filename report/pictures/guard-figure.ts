import { guardBandSchema, type ChartOf, type GuardBand, type Role } from '~/contract/charts';
import { percent } from '~/contract/percent';

import { BAND_LABELS, HAND_LABELS, SIDE_LABELS } from '../labels';
import { circlePath, QUIET, STRONG, type Caption, type FigurePicture, type Mark } from './picture';
import { BAND_FILLS } from './strips';

type Hand = ChartOf<'guard_figure'>['hands'][number];
/** The drawing's left or right. */
type Wing = -1 | 1;

const [WIDTH, HEIGHT] = [280, 212];
const MIDDLE = WIDTH / 2;
const [BANDS_TOP, BAND_HEIGHT] = [42, 42];
const BANDS = guardBandSchema.options;

/** Distance from the middle, and height. */
const SHOULDER = [34, 120];
const ARMS: Record<GuardBand, { elbow: number[]; glove: number[] }> = {
    high: { elbow: [40, 140], glove: [27, 70] },
    chin: { elbow: [50, 160], glove: [20, 103] },
    chest: { elbow: [55, 164], glove: [24, 148] },
    low: { elbow: [51, 154], glove: [47, 190] },
};

const BODY: Mark[] = [
    ...BANDS.map((band, row): Mark => ({
        d: `M0 ${BANDS_TOP + row * BAND_HEIGHT}H${WIDTH}`,
        strokeWidth: 1,
        ...(band === 'chest' ? { stroke: 'accent', dash: '3 5' } : { stroke: 'raised' }),
    })),
    { d: `M${MIDDLE} 73v8`, stroke: 'line', strokeWidth: 38 },
    { d: `M${MIDDLE} 90v20`, stroke: 'line', strokeWidth: 20 },
    {
        d: `M${MIDDLE - 38} 124q0-18 20-19h36q20 1 20 19l-12 80q-1 6-7 6h-38q-6 0-7-6Z`,
        fill: 'line',
    },
];

const nameOf = (role: Role, hand?: Hand) =>
    hand?.side ? `${SIDE_LABELS[hand.side]} (${role})` : HAND_LABELS[role];

const drawArm = ({ usual }: Hand, wing: Wing): Mark[] => {
    const { elbow, glove } = ARMS[usual];
    const at = ([out, y]: number[]) => `${MIDDLE + wing * out} ${y}`;
    return [
        { d: `M${at(SHOULDER)}L${at(elbow)}`, stroke: 'line', strokeWidth: 19 },
        { d: `M${at(elbow)}L${at(glove)}`, stroke: 'faint', strokeWidth: 15 },
        {
            d: circlePath(MIDDLE + wing * glove[0], glove[1], 15),
            fill: BAND_FILLS[usual],
            stroke: 'surface',
            strokeWidth: 2,
        },
    ];
};

const captionHand = (role: Role, hand: Hand | undefined, wing: Wing): Caption[] => {
    const edge =
        wing < 0 ? ({ x: 0, anchor: 'start' } as const) : ({ x: WIDTH, anchor: 'end' } as const);
    const seen = hand ? `Seen ${percent(hand.seenShare)} of the time` : 'Not seen enough';
    const heading = [
        { ...STRONG, ...edge, y: 14, text: nameOf(role, hand) },
        { ...QUIET, ...edge, y: 31, text: seen },
    ];
    if (!hand) return heading;
    const shares = BANDS.flatMap((band, row): Caption[] => {
        const top = BANDS_TOP + row * BAND_HEIGHT;
        const look = band === hand.usual ? ({ ...STRONG, size: 16, weight: 800 } as const) : QUIET;
        return [
            { ...look, ...edge, y: top + 20, text: percent(hand.shares[band]) },
            { ...QUIET, ...edge, y: top + 34, text: BAND_LABELS[band] },
        ];
    });
    return [...heading, ...shares];
};

/** The fighter faces the reader, as they would across the ring. */
export const guardFigure = ({ hands }: ChartOf<'guard_figure'>): FigurePicture => {
    const southpaw = hands.some(({ role, side }) => side === (role === 'lead' ? 'right' : 'left'));
    const leftToRight: Role[] = southpaw ? ['lead', 'rear'] : ['rear', 'lead'];
    const wings = leftToRight.map((role, index) => ({
        role,
        wing: index === 0 ? (-1 as const) : (1 as const),
        hand: hands.find((hand) => hand.role === role),
    }));
    const sentences = wings.map(
        ({ role, hand }) =>
            `${nameOf(role, hand)}: ${hand ? `${hand.usual}, ${percent(hand.shares[hand.usual])} of the time seen` : 'not seen enough'}.`,
    );
    return {
        kind: 'figure',
        title: 'Where each hand lives',
        alt: sentences.join(' '),
        footnote: 'Facing you. Under the dashed line is down.',
        drawing: {
            width: WIDTH,
            height: HEIGHT,
            marks: [
                ...BODY,
                ...wings.flatMap(({ hand, wing }) => (hand ? drawArm(hand, wing) : [])),
            ],
            captions: wings.flatMap(({ role, hand, wing }) => captionHand(role, hand, wing)),
        },
    };
};
