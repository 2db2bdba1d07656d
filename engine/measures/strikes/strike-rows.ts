import { otherHandAt } from '../hands/other-hand';
import type { Measure } from '../scene';
import { opponentStrikeKind, strikeKind } from './kinds';
import { isCounted, isLegStrike, limbOf, typeOf } from './strike-type';

export const targetStrikes: Measure = (scene) =>
    scene.strikes
        .filter((strike) => isCounted(strike, scene.rules))
        .map((strike) => {
            const { tSec, side, aim, confidence, familyConfidence } = strike;
            const limb = limbOf(scene, strike);
            const otherHand = otherHandAt(scene, strike)?.guard ?? null;
            return strikeKind.write({
                tSec,
                value: typeOf(strike, limb),
                confidence: confidence * familyConfidence,
                detail: { side, limb, aim, otherHand },
            });
        });

export const opponentStrikes: Measure = (scene) =>
    scene.opponentStrikes
        .filter((strike) => isCounted(strike, scene.rules))
        .map((strike) =>
            opponentStrikeKind.write({
                tSec: strike.tSec,
                value: isLegStrike(strike) ? 'leg' : 'arm',
                confidence: strike.confidence,
                detail: {},
            }),
        );
