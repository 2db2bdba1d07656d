import type { ChartOf, Side } from '~/contract/charts';

import { SIDE_LABELS } from '../labels';
import { circlePath, QUIET, STRONG, type Caption, type FigurePicture, type Mark } from './picture';

type Feet = ChartOf<'feet'>;
type Weight = NonNullable<Feet['weight']>;

const [WIDTH, HEIGHT] = [280, 150];
const CENTRE = { x: 104, y: 75 };
const HALF_WIDTH = 24;
const HALF_LENGTH = { short: 40, medium: 54, long: 68 };

/** A left sole seen from above, with its toes towards +x. */
const SOLE =
    'M-30 0C-30-7-24-10-16-10C-6-10 2-14 13-14C25-14 33-6 33 3C33 11 26 14 17 13C7 12 2 6-7 7C-13 8-16 10-21 10C-27 10-30 6-30 0Z';

const WEIGHTS: Record<Weight, { towardsLead: number; words: string }> = {
    front: { towardsLead: 0.36, words: 'weight over the front foot' },
    centred: { towardsLead: 0, words: 'weight centred' },
    back: { towardsLead: -0.4, words: 'weight over the back foot' },
};

const OPPONENT: { mark: Mark; caption: Caption } = {
    mark: { d: `M232 ${CENTRE.y - 8}h34m-9-9l9 9l-9 9`, stroke: 'faint', strokeWidth: 2 },
    caption: { ...QUIET, text: 'Opponent', x: WIDTH, y: CENTRE.y + 22, anchor: 'end' },
};

export const feetFigure = ({ leadSide, length, weight }: Feet): FigurePicture => {
    const reach = HALF_LENGTH[length ?? 'medium'];
    // The fighter faces right, so their left is the top of the drawing.
    const across = (side: Side) => (side === 'left' ? -1 : 1);
    const feet = (['left', 'right'] as const).map((side) => {
        const lead = side === leadSide;
        const [x, y] = [CENTRE.x + (lead ? reach : -reach), CENTRE.y + across(side) * HALF_WIDTH];
        const turn = -across(leadSide) * (lead ? 14 : 48);
        const mark: Mark = {
            d: SOLE,
            fill: lead ? 'accent' : 'faint',
            transform: `translate(${x} ${y}) rotate(${turn}) scale(1 ${-across(side)})`,
        };
        const caption: Caption = {
            ...(lead ? STRONG : QUIET),
            text: `${SIDE_LABELS[side]} (${lead ? 'lead' : 'rear'})`,
            x,
            y: y + 5 + across(side) * (lead ? 30 : 41),
            anchor: 'middle',
        };
        return { mark, caption };
    });
    const balance = (weight ? [WEIGHTS[weight].towardsLead] : []).flatMap((along): Mark[] => {
        const [x, y] = [CENTRE.x + along * reach, CENTRE.y + along * across(leadSide) * HALF_WIDTH];
        return [
            { d: circlePath(x, y, 17), fill: 'text', opacity: 0.16 },
            { d: circlePath(x, y, 7), fill: 'text' },
        ];
    });
    const parts = [...feet, OPPONENT];
    const facts = [
        `${SIDE_LABELS[leadSide]} foot forward`,
        length && `${length} stance`,
        weight && WEIGHTS[weight].words,
    ];
    const alt = `${facts.filter(Boolean).join(', ')}.`;
    return {
        kind: 'figure',
        title: weight ? 'Feet and weight' : 'Feet',
        alt,
        footnote: weight ? `${alt} The dot is the weight, as read from posture.` : alt,
        drawing: {
            width: WIDTH,
            height: HEIGHT,
            marks: [...parts.map(({ mark }) => mark), ...balance],
            captions: parts.map(({ caption }) => caption),
        },
    };
};
