import { range } from 'd3-array';

import type { GuardBand, Role, Side, Stance } from '~/contract/charts';

/** How a figure stands between its other moves. */
export interface Posture {
    /** A square stance keeps the lead hand of the stance before it. */
    stance: Stance;
    length: 'short' | 'medium' | 'long';
    shoulders: 'bladed' | 'angled' | 'square_on';
    weight: 'front' | 'centred' | 'back';
    footwork: 'bouncing' | 'stepping' | 'planted';
    /** `tucked` is held against the ribs, where the body hides it from a camera on the other side. */
    lead: GuardBand | 'long' | 'tucked';
    rear: GuardBand | 'long' | 'tucked';
}

/** The figure is halfway into the new posture at `at`, and keeps it. At 0 it starts in it. */
interface PostureMove extends Partial<Posture> {
    at: number;
}

export interface StrikeMove {
    /** Full extension. */
    at: number;
    strike: 'jab' | 'cross' | 'hook' | 'uppercut' | 'overhand' | 'elbow' | 'kick' | 'knee';
    /** Unless given, the lead limb throws jabs and hooks and the rear limb the rest. */
    limb?: Role;
    aim?: 'head' | 'body' | 'legs';
    otherHand?: 'dropped';
    comesBack?: 'low' | 'slow';
}

/** Starts at `at`. Going left or right keeps the distance to the other figure. */
export interface TravelMove {
    at: number;
    go: 'forward' | 'back' | Side;
    metres: number;
    sec: number;
}

/** The rear foot passes the lead foot at `at`, and is back half a second later. */
export interface CrossFeetMove {
    at: number;
    feet: 'crossed';
}

/** The figure closes in and has hold from `at`. It lands a takedown on top, a pull underneath. */
interface GrappleMove {
    at: number;
    grapple: 'clinch' | 'takedown' | 'pull_down';
    sec: number;
}

export type Move = PostureMove | StrikeMove | TravelMove | CrossFeetMove | GrappleMove;

/** The target starts on the left. The two always face each other. */
export interface BoutScript {
    durationSec: number;
    /** Hip to hip at the start; 1.15 m, which is punching range, unless given. */
    gapMetres?: number;
    target: readonly Move[];
    opponent?: readonly Move[];
}

export const isStrike = (move: Move): move is StrikeMove => 'strike' in move;
export const isTravel = (move: Move): move is TravelMove => 'go' in move;
export const isCrossFeet = (move: Move): move is CrossFeetMove => 'feet' in move;
export const isGrapple = (move: Move): move is GrappleMove => 'grapple' in move;
export const isPosture = (move: Move): move is PostureMove =>
    ![isStrike, isTravel, isCrossFeet, isGrapple].some((isOther) => isOther(move));

/** The moves that `make` gives for each of `count` evenly spaced times. */
export const repeat = (
    { from, every, count }: { from: number; every: number; count: number },
    make: (at: number, index: number) => Move | Move[],
): Move[] => range(count).flatMap((index) => make(from + index * every, index));

export const advance = (at: number, metres = 0.9, sec = 1): TravelMove => ({
    at,
    go: 'forward',
    metres,
    sec,
});

export const retreat = (at: number, metres = 0.9, sec = 1): TravelMove => ({
    at,
    go: 'back',
    metres,
    sec,
});

export const circle = (at: number, go: Side, metres = 0.9, sec = 1.5): TravelMove => ({
    at,
    go,
    metres,
    sec,
});

export const angleOff = (at: number, go: Side): TravelMove => circle(at, go, 0.7, 0.6);

const WALK_OUT = { metres: 3, sec: 2 };

/** Leaves a still camera's picture about a second after `at`, and is in it again about `awaySec` later. */
export const walkOut = (at: number, awaySec: number): TravelMove[] => [
    retreat(at, WALK_OUT.metres, WALK_OUT.sec),
    advance(at + awaySec, WALK_OUT.metres, WALK_OUT.sec),
];
