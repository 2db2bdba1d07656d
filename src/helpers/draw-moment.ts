import type { Size } from '@/hooks/use-size';
import type { Role } from '~/contract/charts';
import type { Focus } from '~/contract/report';
import type { PictureBox } from '~/contract/setup';
import { clamp } from '~/engine/pose/geometry';
import { otherSide } from '~/engine/pose/skeleton';
import type { Moment, PicturePoint } from '~/engine/track/moment';
import { circlePath, rectPath, type Drawing, type Mark } from '~/report/pictures/picture';

export const FOCUSED_HANDS: Record<Focus, Role[]> = {
    fighter: [],
    lead_foot: [],
    lead_hand: ['lead'],
    rear_hand: ['rear'],
    both_hands: ['lead', 'rear'],
};

const STROKE = 2.5;
const MARGIN = 6;

const edges = (box: PictureBox, { width, height }: Size) => ({
    left: Math.max(STROKE, box[0] * width - MARGIN),
    top: Math.max(STROKE, box[1] * height - MARGIN),
    right: Math.min(width - STROKE, box[2] * width + MARGIN),
    bottom: Math.min(height - STROKE, box[3] * height + MARGIN),
});

/** Corners only, so that nothing lies over the fighter. */
const corners = (box: PictureBox, size: Size): Mark => {
    const { left, top, right, bottom } = edges(box, size);
    const arm = Math.min(18, (right - left) / 4, (bottom - top) / 4);
    const d = [
        `M${left} ${top + arm}V${top}h${arm}`,
        `M${right - arm} ${top}H${right}v${arm}`,
        `M${right} ${bottom - arm}V${bottom}h${-arm}`,
        `M${left + arm} ${bottom}H${left}v${-arm}`,
    ];
    return { d: d.join(''), stroke: 'accent', strokeWidth: STROKE };
};

/** Dims all but the fighter, since thin marks alone are lost among ropes and a crowd. */
const spotlight = (box: PictureBox, size: Size): Mark => {
    const { left, top, right, bottom } = edges(box, size);
    const hole = `M${left} ${top}V${bottom}H${right}V${top}Z`;
    return { d: rectPath(0, 0, size.width, size.height) + hole, fill: 'stage', opacity: 0.4 };
};

/** A dark edge under each mark keeps it readable on any picture. */
const outlined = (box: PictureBox, marks: Mark[], size: Size): Drawing => ({
    ...size,
    captions: [],
    marks: [
        spotlight(box, size),
        ...marks.map((mark): Mark => ({
            ...mark,
            stroke: 'stage',
            strokeWidth: (mark.strokeWidth ?? 0) + 2,
            opacity: 0.5,
        })),
        ...marks,
    ],
});

export const drawTarget = (box: PictureBox, size: Size): Drawing =>
    outlined(box, [corners(box, size)], size);

/** Marks only what was read: a hand that was hidden or a foot that was not seen gets no ring. */
export const drawMoment = (moment: Moment | null, focus: Focus, size: Size): Drawing => {
    if (!moment?.box) return { ...size, marks: [], captions: [] };
    const { box, leadSide, lines, joints } = moment;
    const { left, top, right, bottom } = edges(box, size);
    const marks = [corners(box, size)];

    const ring = (point: PicturePoint | undefined, stroke: Mark['stroke']) => {
        if (!point) return;
        const radius = clamp((bottom - top) * 0.055, 8, 22);
        const d = circlePath(point[0] * size.width, point[1] * size.height, radius);
        marks.push({ d, stroke, strokeWidth: STROKE });
    };
    const level = (y: number) => `M${left} ${y * size.height}H${right}`;

    if (FOCUSED_HANDS[focus].length > 0 && lines) {
        marks.push({ d: level(lines.chinY), stroke: 'onStage', strokeWidth: 1 });
        marks.push({ d: level(lines.downY), stroke: 'accent', strokeWidth: 2, dash: '4 6' });
    }
    if (leadSide) {
        const feetRead = moment.stance !== null && moment.stance !== 'square';
        if (focus === 'lead_foot' && feetRead) ring(joints[`${leadSide}Ankle`], 'accent');
        for (const role of FOCUSED_HANDS[focus].filter((hand) => moment[hand] !== null)) {
            const side = role === 'lead' ? leadSide : otherSide(leadSide);
            ring(joints[`${side}Wrist`], moment[role] === 'down' ? 'accent' : 'onStage');
        }
    }
    return outlined(box, marks, size);
};
