import { greatest, maxIndex } from 'd3-array';

import type { Setup, Sighting } from '~/contract/setup';

import { boxOverlap, clamp, fromPictureBox } from '../../pose/geometry';
import { between } from '../../spans';
import { pairFit, SURE_PERSON } from '../likely-fighters';
import { certainLinks, linkFit } from '../links';
import { STEP_SEC } from '../scan';
import type { Figure, Step } from '../summary';
import { weighWithHindsight, type Belief } from './hindsight';
import { nearestDistance, typicalLooks, UNKNOWN_DISTANCE, type Look } from './looks';

const LEARNING_ROUNDS = 4;
const MOST_EXAMPLES = 400;
const SHARPNESS = 3;

interface Cast {
    target: Look[];
    opponent: Look[];
    others: Look[];
}

const pointedAt = (steps: readonly Step[], { tSec, box }: Sighting, aspectRatio: number) => {
    const wanted = fromPictureBox(box, aspectRatio);
    const near = between(steps, tSec - 2.5 * STEP_SEC, tSec + 2.5 * STEP_SEC).flatMap((step) =>
        step.figures.map((figure) => ({
            step,
            figure,
            fit: boxOverlap(figure.box, wanted) - Math.abs(step.tSec - tSec) / 2,
        })),
    );
    const best = greatest(near, ({ fit }) => fit);
    return best && best.fit >= 0.3 ? best : null;
};

const learn = (examples: { step: Step; figure: Figure }[], picked: Look): Cast => {
    const stride = Math.ceil(examples.length / MOST_EXAMPLES);
    const cast: Cast = { target: [picked], opponent: [], others: [] };
    examples.forEach(({ step, figure }, index) => {
        if (index % stride !== 0) return;
        const rest = step.figures.filter((other) => other !== figure && other.score >= 0.15);
        const merit = (other: Figure) => pairFit(figure, other) * (0.3 + other.poised);
        const rival = greatest(rest, merit);
        cast.target.push(figure.look);
        if (!rival || merit(rival) < 0.5) return;
        cast.opponent.push(rival.look);
        cast.others.push(...rest.filter((other) => other !== rival).map(({ look }) => look));
    });
    return {
        target: typicalLooks(cast.target, 2),
        opponent: typicalLooks(cast.opponent, 2),
        others: typicalLooks(cast.others, 5),
    };
};

export const identify = (
    takes: readonly Step[][],
    setup: Setup,
    aspectRatio: number,
): { beliefs: Belief[]; picked: Figure | null } => {
    const steps = takes.flat();
    const pick = pointedAt(steps, setup.pick, aspectRatio);
    const links = takes.flatMap((take) =>
        take.map(({ figures }, index) => {
            const before = take[index - 1];
            if (!before) return null;
            return figures.map((figure) =>
                before.figures.map((earlier) => linkFit(earlier, figure, before.camera)),
            );
        }),
    );
    void certainLinks;
    let examples: { step: Step; figure: Figure }[] = pick ? [pick] : [];
    let beliefs: Belief[] = [];
    for (let round = 0; round < LEARNING_ROUNDS; round++) {
        const cast = learn(examples, Uint8Array.from(setup.pick.look));
        beliefs = weighWithHindsight(
            steps.map(({ figures }, index) => {
                const odds = (role: 'target' | 'opponent') =>
                    figures.map((figure) => {
                        if (figure === pick?.figure) return role === 'target' ? 1e9 : 0;
                        const other = Math.min(
                            UNKNOWN_DISTANCE,
                            nearestDistance(figure.look, cast.others),
                        );
                        const own = Math.min(1, nearestDistance(figure.look, cast[role]));
                        return (other / own) ** SHARPNESS * clamp(figure.score / SURE_PERSON) * 0.4;
                    });
                return {
                    asTarget: odds('target'),
                    asOpponent: odds('opponent'),
                    links: links[index],
                };
            }),
        );
        examples = beliefs.flatMap(({ target }, index) => {
            const best = maxIndex(target);
            return target[best] >= 0.95
                ? [{ step: steps[index], figure: steps[index].figures[best] }]
                : [];
        });
    }
    return { beliefs, picked: pick?.figure ?? null };
};
