import type { GuardBand, Side, Stance } from '~/contract/charts';
import type { DisciplineRules } from '~/contract/disciplines';
import type { Measurement } from '~/contract/measurement';

import type { Shot } from '../tracking/fight';
import type { Step } from './movement/travel';

export type Who = 'target' | 'opponent';

/** A shot, with what is needed to read it. */
export interface Footage extends Shot {
    aspectRatio: number;
    rules: DisciplineRules;
}

export interface Strike {
    startSec: number;
    /** Full extension. It is the time of one of the shot's frames. */
    tSec: number;
    /** When the limb was back, or `null` if that was not seen. */
    returnSec: number | null;
    side: Side;
    family: 'straight' | 'hook' | 'uppercut' | 'overhand' | 'unclear' | 'elbow' | 'kick' | 'knee';
    aim: 'head' | 'body' | 'legs' | null;
    /** The chance that a strike was thrown, and by this limb. */
    confidence: number;
    /** The chance that its family is right, if so. */
    familyConfidence: number;
}

export interface StanceReading {
    /** From the feet. `null` when they could not be read. */
    stance: Stance | null;
    /** The forward side: from the stance, or with no feet in view from the shoulders. */
    leadSide: Side | null;
    confidence: number;
    /** From 0 to 1: how plainly this very moment shows it, for choosing one to show. */
    plainness: number;
}

export interface HandReading {
    /** The wrist above the "down" line, in torso lengths. */
    height: number;
    band: GuardBand;
    /** `null` too near the threshold to call. */
    guard: 'up' | 'down' | null;
    /** How well the whole forearm was seen. */
    forearm: 'faint' | 'fair' | 'plain';
    confidence: number;
}

/** A hand is `null` when hidden or striking. */
export interface GuardReading extends Record<Side, HandReading | null> {
    /** The chin line, and the line under which a wrist is down, as picture heights. */
    chinY: number;
    downY: number;
}

/** A shot with the readings that several measures share. */
export interface Scene extends Footage {
    /** All that were seen, in order, including those that the discipline does not count. */
    strikes: Strike[];
    opponentStrikes: Strike[];
    /** One for each frame. */
    stances: StanceReading[];
    /** One for each frame; `null` where no guard can be read. */
    guards: (GuardReading | null)[];
    /** Both fighters' travel over the floor, where it could be read. */
    steps: Step[];
}

/**
 * A long video is measured in overlapping parts, so a measure looks at most 10 s to either side.
 * Whatever needs the whole fight, such as a baseline, belongs in a finding.
 */
export type Measure = (scene: Scene) => Measurement[];
