import { sum } from 'd3-array';

import type { Span } from '~/contract/time';

import { boxArea, sharedArea } from '../../pose/geometry';
import { between, TOUCHING_SEC } from '../../spans';
import type { Fighter, FightFrame, Shot } from '../fight';
import type { Role } from '../following';
import { stretchesWhere } from '../nearby';
import { swapFighterSides, WHOLE_BODY } from './sides';
import { steadyFighter } from './steady';

/** A target whom neither model sees still counts as tracked for this long, and for any time in a hold. */
const LONGEST_UNSEEN_SEC = 0.25;
/** With this share of their box behind the opponent, they are hidden rather than overlooked. */
const COVERED = 0.7;

const isCovered = ({ target, opponent }: FightFrame) =>
    opponent !== null && sharedArea(target.box, opponent.box) >= COVERED * boxArea(target.box);

const withoutLostTime = (frames: readonly FightFrame[]): FightFrame[] => {
    const unseen = stretchesWhere(
        frames,
        ({ target, contact }) => contact === 'apart' && !target.coarse && !target.fine,
    ).map(([start, end]) => frames.slice(start, end));
    const isLost = (run: FightFrame[]) =>
        run.some(isCovered) || sum(run, ({ spanSec }) => spanSec) > LONGEST_UNSEEN_SEC;
    const lost = new Set(unseen.filter(isLost).flat());
    return frames.filter((frame) => !lost.has(frame));
};

export const makeShot = (span: Span, allFrames: readonly FightFrame[], mirrored: boolean): Shot => {
    const frames = withoutLostTime(between(allFrames, span.startSec, span.endSec));
    const settle = (role: Role): Map<number, Fighter> => {
        const sightings = frames.flatMap(({ tSec, spanSec, [role]: fighter }) =>
            fighter ? [{ tSec, spanSec, fighter }] : [],
        );
        return new Map(
            steadyFighter(sightings).map((fighter, index) => [
                sightings[index].tSec,
                mirrored ? swapFighterSides(fighter, WHOLE_BODY) : fighter,
            ]),
        );
    };
    const [targets, opponents] = [settle('target'), settle('opponent')];
    return {
        ...span,
        mirrored,
        frames: frames.map((frame, index) => {
            const before = frames[index - 1];
            const follows = before && frame.tSec - before.tSec - before.spanSec < TOUCHING_SEC;
            return {
                ...frame,
                spanSec: Math.min(frame.spanSec, span.endSec - frame.tSec),
                target: targets.get(frame.tSec) ?? frame.target,
                opponent: opponents.get(frame.tSec) ?? null,
                camera: follows ? before.camera : null,
            };
        }),
    };
};
