import { clamp, midpoint, type Box, type Point } from '../../pose/geometry';
import type { Picture } from '../../pose/models';
import { hipCentre, shoulderCentre, type Detection, type Skeleton } from '../../pose/skeleton';
import { isInside, pointBetween, sizeOf } from '../body';

const SHADES = 5;
const HUES = 8;
/** Each part of the body is a histogram of shades, then one of hues with a last bin for grey. */
export const PART_BINS = SHADES + HUES + 1;
/** Bins hold square roots of shares, scaled to this, so that plain distances compare them. */
export const BIN_SCALE = 30;

const SURE_JOINT = 0.12;
const SAMPLES = { along: 7, across: 5 };

/** A strip of the body between two points; its width is in torso lengths. */
type Strip = [from: Point, to: Point, width: number];

const stripsOf = (joints: Skeleton): Strip[][] => {
    const [neck, hips] = [shoulderCentre(joints), hipCentre(joints)];
    const head = midpoint(joints.leftEar, joints.rightEar);
    const strip = (a: Point, b: Point, start: number, end: number, width: number): Strip => [
        pointBetween(a, b, start),
        pointBetween(a, b, end),
        width,
    ];
    type Part = 'Shoulder' | 'Elbow' | 'Wrist' | 'Hip' | 'Knee' | 'Ankle';
    const limbs = (from: Part, to: Part, start: number, end: number, width: number) =>
        (['left', 'right'] as const)
            .map((side) => [joints[`${side}${from}`], joints[`${side}${to}`]])
            .filter(([, far]) => far.score >= SURE_JOINT)
            .map(([near, far]) => strip(near, far, start, end, width));
    const crown = { x: head.x + (neck.x - hips.x) * 0.25, y: head.y + (neck.y - hips.y) * 0.25 };
    return [
        [strip(head, crown, -0.1, 0.9, 0.26)],
        [strip(neck, hips, 0.08, 0.7, 0.34)],
        [strip(neck, hips, 0.9, 1.15, 0.34), ...limbs('Hip', 'Knee', 0.1, 0.5, 0.16)],
        limbs('Shoulder', 'Elbow', 0, 0.6, 0.12),
        limbs('Elbow', 'Wrist', 0.95, 1.4, 0.16),
        limbs('Knee', 'Ankle', 0, 0.6, 0.1),
        limbs('Knee', 'Ankle', 0.85, 1.15, 0.1),
    ];
};

/** Shares a pixel between neighbouring bins, so that a small shift in colour is a small change. */
const addPixel = (bins: number[], red: number, green: number, blue: number) => {
    const brightest = Math.max(red, green, blue);
    const shade = clamp(((red + green + blue) / 3 - 15) / 210) * (SHADES - 1.001);
    bins[Math.floor(shade)] += 1 - (shade % 1);
    bins[Math.floor(shade) + 1] += shade % 1;

    // The offset keeps the noise of dark pixels from counting as colour.
    const saturation = (brightest - Math.min(red, green, blue)) / (brightest + 40);
    const colour = clamp((saturation - 0.06) / 0.34);
    const angle = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
    const hue = (angle / (2 * Math.PI) + 1) * HUES;
    bins[SHADES + (Math.floor(hue) % HUES)] += colour * (1 - (hue % 1));
    bins[SHADES + ((Math.floor(hue) + 1) % HUES)] += colour * (hue % 1);
    bins[SHADES + HUES] += 1 - colour;
};

/** The colours of head, chest, shorts, sleeves, gloves, shins and shoes. An unseen part is all zeros. */
export const readLook = (picture: Picture, content: Box, person: Detection): number[] => {
    const size = sizeOf(person);
    return stripsOf(person.joints).flatMap((strips) => {
        const bins = new Array<number>(PART_BINS).fill(0);
        let count = 0;
        for (const [from, to, width] of strips) {
            const reach = (width * size) / (Math.hypot(to.x - from.x, to.y - from.y) || 1);
            for (let along = 0; along < SAMPLES.along; along++) {
                const spine = pointBetween(from, to, along / (SAMPLES.along - 1));
                for (let across = 0; across < SAMPLES.across; across++) {
                    const out = (across / (SAMPLES.across - 1) - 0.5) * reach;
                    const x = spine.x + (to.y - from.y) * out;
                    const y = spine.y - (to.x - from.x) * out;
                    if (!isInside({ x, y }, content)) continue;
                    const column = Math.min(picture.width - 1, Math.floor(x * picture.height));
                    const at = (Math.floor(y * picture.height) * picture.width + column) * 4;
                    addPixel(bins, picture.data[at], picture.data[at + 1], picture.data[at + 2]);
                    count++;
                }
            }
        }
        const seen = count >= (SAMPLES.along * SAMPLES.across) / 2;
        return bins.map((bin) => (seen ? Math.round(Math.sqrt(bin / count) * BIN_SCALE) : 0));
    });
};
