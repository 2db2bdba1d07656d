/** Keeps a difference of exactly the tolerance inside it, whatever the rounding. */
const HAIR_SEC = 1e-6;

export const isWithin = (a: number, b: number, toleranceSec: number): boolean =>
    Math.abs(a - b) <= toleranceSec + HAIR_SEC;

/** Pairs true events with ours, one to one and the nearest first. */
export const matchTimes = <Truth extends { tSec: number }, Ours extends { tSec: number }>(
    truths: readonly Truth[],
    ours: readonly Ours[],
    toleranceSec: number,
): { matched: [Truth, Ours][]; missed: Truth[]; extra: Ours[] } => {
    const apart = ([truth, our]: [Truth, Ours]) => Math.abs(truth.tSec - our.tSec);
    const candidates = truths
        .flatMap((truth) => ours.map((our): [Truth, Ours] => [truth, our]))
        .filter(([truth, our]) => isWithin(truth.tSec, our.tSec, toleranceSec))
        .sort((a, b) => apart(a) - apart(b));
    const [missed, extra] = [new Set(truths), new Set(ours)];
    const matched: [Truth, Ours][] = [];
    for (const [truth, our] of candidates) {
        if (!missed.has(truth) || !extra.has(our)) continue;
        missed.delete(truth);
        extra.delete(our);
        matched.push([truth, our]);
    }
    return { matched, missed: [...missed], extra: [...extra] };
};
