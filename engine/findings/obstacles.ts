import type { View } from '~/contract/report';

import { LOST, type TimeAccount } from './time-account';
import { percent } from './words';

/** Why something is not assessed, and the footage that would show it. */
export interface Withheld {
    reason: string;
    advice?: string;
}

const OBSTACLES: Partial<Record<View, { what: string; advice: string }>> = {
    off_frame: {
        what: 'The fighter was off-frame',
        advice: 'Use a video that keeps both fighters in the picture.',
    },
    hidden: {
        what: 'The fighter was hidden',
        advice: 'Use a video with a clear view, such as one filmed from a little above.',
    },
    too_small: {
        what: 'The fighter was too small to read',
        advice: 'Use a video filmed from closer, or a sharper copy.',
    },
    identity_doubtful: {
        what: 'The fighter could not be told from the others',
        advice: 'Use one continuous take in which the fighters wear different kit.',
    },
    feet_out: {
        what: 'Feet were out of view',
        advice: 'Use a video that shows the fighters from head to foot.',
    },
    hands_hidden: {
        what: 'Hands were hidden',
        advice: 'Use a video filmed from the side that the fighter’s chest faces.',
    },
    bad_angle: {
        what: 'The fighters were not seen side on',
        advice: 'Use a video filmed from the side, with one fighter left and one right.',
    },
    clinch_ground: {
        what: 'The fighters were in a clinch or on the ground',
        advice: 'Use a fight with more time at range.',
    },
};

const WORTH_NAMING = 0.15;
const LONGER_VIDEO = 'Use a longer video of this fighter.';

/** Follows a shortfall with the one or two things that most got in the camera's way. */
export const explain = (
    shortfall: string,
    blockedBy: readonly View[],
    { viewSec, fightSec }: TimeAccount,
): Required<Withheld> => {
    if (viewSec.no_fight > fightSec) {
        const share = percent(viewSec.no_fight / (viewSec.no_fight + fightSec));
        return {
            reason: `${shortfall} No fight was seen in ${share} of the video.`,
            advice: 'Use a video of two people fighting, with both in the picture.',
        };
    }
    const worst = [...LOST, ...blockedBy]
        .flatMap((view) => {
            const [obstacle, share] = [OBSTACLES[view], viewSec[view] / fightSec];
            return obstacle && share >= WORTH_NAMING ? [{ ...obstacle, share }] : [];
        })
        .sort((a, b) => b.share - a.share)
        .slice(0, 2);
    const causes = worst.map(({ what, share }) => `${what} ${percent(share)} of the time.`);
    return { reason: [shortfall, ...causes].join(' '), advice: worst[0]?.advice ?? LONGER_VIDEO };
};
