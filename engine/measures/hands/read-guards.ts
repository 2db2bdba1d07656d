import type { Side } from '~/contract/charts';

import type { Footage, GuardReading, HandReading, Strike } from '../scene';
import { bandOf, DOWN_BELOW } from './height-scale';

export const readGuards = ({ frames }: Footage, strikes: Strike[]): (GuardReading | null)[] =>
    frames.map(({ tSec, contact, target: { joints, torso } }) => {
        if (contact !== 'apart' || joints.nose.score < 0.3) return null;
        const chinY = joints.nose.y + 0.14 * torso;
        const hand = (side: Side): HandReading | null => {
            const wrist = joints[`${side}Wrist`];
            const striking = strikes.some(
                (strike) =>
                    strike.side === side &&
                    tSec >= strike.startSec &&
                    tSec <= (strike.returnSec ?? strike.tSec),
            );
            if (striking || wrist.score < 0.5) return null;
            const height = (chinY - wrist.y) / torso;
            return {
                height,
                band: bandOf(height),
                guard: height < DOWN_BELOW ? 'down' : 'up',
                confidence: wrist.score,
            };
        };
        return {
            chinY,
            downY: chinY - DOWN_BELOW * torso,
            left: hand('left'),
            right: hand('right'),
        };
    });
