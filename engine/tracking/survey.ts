import { greatest, range } from 'd3-array';

import { DISCIPLINES, type Aspect, type Discipline } from '~/contract/disciplines';
import { EVIDENCE_FLOOR } from '~/contract/limits';

import { boxOverlap, clamp } from '../pose/geometry';
import type { FrameSource, PoseModels } from '../pose/models';
import type { JointName } from '../pose/skeleton';
import { viewOf } from './assemble/in-view';
import { isGrounded } from './body';
import { CLEAR_PERSON, pairFit, SURE_PERSON } from './likely-fighters';
import { viewFrame, type Viewed } from './pick';

const SURVEY_FRAMES = 10;
const SEARCH_FRAMES = 5;
/** A frame this good ends the search for one to pick on. */
const GOOD_ENOUGH = 0.5;
const SEEN_JOINT = 0.2;
/** What shows on fewer of the samples than this is unlikely to give five chances to observe. */
const OFTEN_ENOUGH = 0.25;

type Sight = 'fighter' | 'standing' | 'pair' | 'feet' | 'hands';

interface Sample extends Record<Sight, boolean> {
    tSec: number;
    /** How good the frame is to pick on, 0 to 1. */
    merit: number;
}

export interface Outlook {
    aspect: Aspect;
    likely: boolean;
    reason: string | null;
}

const NEEDS: Record<Aspect, Sight[]> = {
    stance: ['fighter', 'standing', 'feet'],
    hands: ['fighter', 'standing', 'hands'],
    punches: ['fighter', 'standing', 'hands'],
    movement: ['fighter', 'standing', 'pair'],
    pressure: ['fighter', 'standing', 'pair'],
    clinch_ground: ['fighter'],
};

const MISSING: Record<Sight, string> = {
    fighter: 'No fight was seen in most of the frames sampled.',
    standing: 'The fighters are mostly on the ground.',
    pair: 'The two fighters are seldom in the picture together.',
    feet: 'The feet are mostly out of view.',
    hands: 'The hands are mostly hidden.',
};

const judge = (tSec: number, { people, content }: Viewed): Sample => {
    const pair = people.slice(0, 2);
    const [a, b] = pair;
    const shows = (...names: JointName[]) =>
        pair.some((person) => {
            const [{ joints }, isInView] = [person, viewOf(person, content)];
            return names.every(
                (name) => joints[name].score >= SEEN_JOINT && isInView(name, joints[name]),
            );
        });
    const clear = pair.reduce(
        (merit, { score, poised }) => merit * clamp(score / SURE_PERSON / 1.5) * (0.5 + poised / 2),
        1,
    );
    return {
        tSec,
        merit: b ? clear * pairFit(a, b) * (1 - boxOverlap(a.box, b.box)) ** 2 : pair.length / 1000,
        fighter: pair.some(
            ({ score, poised, grounded }) =>
                score >= CLEAR_PERSON && Math.max(poised, grounded) >= 0.5,
        ),
        standing: pair.length > 0 && !pair.some(isGrounded),
        pair: pair.length === 2,
        feet: shows('leftAnkle', 'rightAnkle'),
        hands: shows('leftWrist') || shows('rightWrist'),
    };
};

async function* sample(
    count: number,
    durationSec: number,
    source: FrameSource,
    models: PoseModels,
) {
    const times = range(count).map((index) => (durationSec * (index + 0.5)) / count);
    for await (const frame of source.framesAt(times)) {
        yield judge(frame.tSec, await viewFrame(frame, source.aspectRatio, models, 'quick'));
    }
}

const bestTime = (samples: readonly Sample[]) => greatest(samples, ({ merit }) => merit)?.tSec ?? 0;

/** The time of the first frame found with two fighters clear of each other, or else of the best. */
export const findPickTime = async (
    durationSec: number,
    source: FrameSource,
    models: PoseModels,
): Promise<number> => {
    const samples: Sample[] = [];
    for await (const judged of sample(SEARCH_FRAMES, durationSec, source, models)) {
        samples.push(judged);
        if (judged.merit >= GOOD_ENOUGH) break;
    }
    return bestTime(samples);
};

/** What a few frames across the video promise for each tab that the discipline can fill. */
export const surveyVideo = async (
    durationSec: number,
    discipline: Discipline,
    source: FrameSource,
    models: PoseModels,
): Promise<{ bestSec: number; outlook: Outlook[] }> => {
    const samples: Sample[] = [];
    for await (const judged of sample(SURVEY_FRAMES, durationSec, source, models)) {
        samples.push(judged);
    }
    const isRare = (sight: Sight) =>
        samples.filter((judged) => judged[sight]).length <= samples.length * OFTEN_ENOUGH;
    const reasonAgainst = (aspect: Aspect) => {
        const { trackedSec } = EVIDENCE_FLOOR;
        if (durationSec < trackedSec) return `The video is shorter than ${trackedSec} s.`;
        const missing = NEEDS[aspect].find(isRare);
        return missing ? MISSING[missing] : null;
    };
    const { tabs, strikes } = DISCIPLINES[discipline];
    const outlook = tabs
        .filter((aspect) => strikes.length > 0 || (aspect !== 'punches' && aspect !== 'hands'))
        .map((aspect) => {
            const reason = reasonAgainst(aspect);
            return { aspect, likely: reason === null, reason };
        });
    return { bestSec: bestTime(samples), outlook };
};
