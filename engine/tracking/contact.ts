import { max } from 'd3-array';

import { distance } from '../pose/geometry';
import type { FollowedStep } from './following';
import { nearbyMeans } from './nearby';

export const markContact = (take: readonly FollowedStep[]): void => {
    const grounded = nearbyMeans(
        take,
        1.1,
        ({ target, opponent, figures }) =>
            max([target, opponent], (place) => figures[place?.person ?? -1]?.grounded) ?? null,
    );
    const close = nearbyMeans(take, 0.5, ({ target, opponent }) =>
        Number(
            !!target &&
                !!opponent &&
                distance(target.centre, opponent.centre) < 0.8 * target.size &&
                Math.abs(target.box.bottom - opponent.box.bottom) < 0.35 * target.size,
        ),
    );
    take.forEach((step, index) => {
        if ((grounded[index] ?? 0) > 0.6) step.contact = 'ground';
        else if ((close[index] ?? 0) > 0.6) step.contact = 'clinch';
    });
};
