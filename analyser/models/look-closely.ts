import { distance, type Point } from '~/engine/pose/geometry';
import type { Picture } from '~/engine/pose/models';
import {
    hipCentre,
    mapJoints,
    shoulderCentre,
    torsoLength,
    type FinePose,
    type Joint,
    type Skeleton,
} from '~/engine/pose/skeleton';

import { placeOnPicture, rotate, type Region } from './crop';
import type { Network } from './network';
import { sigmoid } from './sigmoid';

/** BlazePose's landmark for each of our joints, in their order. */
export const LANDMARKS = [0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28];
export const FEET = { leftHeel: 29, rightHeel: 30, leftToe: 31, rightToe: 32 };
const VALUES_PER_LANDMARK = 5;
const HEAT = { cells: 64, channels: 39, radius: 3, leastPeak: 0.5 };

const LEAST_POSE_SCORE = 0.1;
const LEAST_FRAMED_JOINT = 0.2;
const BODY_RADIUS_TORSOS = 1.65;
/** Hands, feet and the head reach this far past the joints. */
const PAST_JOINTS = 1.1;
const MARGIN = 1.25;

/** The model was trained on upright people with their hips in the middle of the picture. */
const frameBody = (rough: Skeleton): Region => {
    const [hips, shoulders] = [hipCentre(rough), shoulderCentre(rough)];
    const radius = Math.max(
        torsoLength(rough) * BODY_RADIUS_TORSOS,
        ...Object.values(rough)
            .filter(({ score }) => score > LEAST_FRAMED_JOINT)
            .map((joint) => distance(joint, hips) * PAST_JOINTS),
    );
    const side = 2 * radius * MARGIN;
    const turn = Math.atan2(shoulders.x - hips.x, hips.y - shoulders.y);
    return { centre: hips, width: side, height: side, turn };
};

/** Moves a landmark to the centre of the heat around it, where that heat is clear. */
const sharpen = (point: Point, heat: Float32Array, landmark: number): Point => {
    const { cells, channels, radius, leastPeak } = HEAT;
    const [column, row] = [Math.floor(point.x * cells), Math.floor(point.y * cells)];
    if (Math.min(column, row) < 0 || Math.max(column, row) >= cells) return point;
    let [total, sumX, sumY, peak] = [0, 0, 0, 0];
    for (let y = Math.max(0, row - radius); y <= Math.min(cells - 1, row + radius); y++) {
        for (let x = Math.max(0, column - radius); x <= Math.min(cells - 1, column + radius); x++) {
            const weight = sigmoid(heat[(y * cells + x) * channels + landmark]);
            total += weight;
            sumX += x * weight;
            sumY += y * weight;
            peak = Math.max(peak, weight);
        }
    }
    return peak >= leastPeak ? { x: sumX / total / cells, y: sumY / total / cells } : point;
};

const readPose = (outputs: Float32Array[], network: Network, region: Region): FinePose | null => {
    const [landmarks, [score], heat, world] = outputs;
    if (!(score >= LEAST_POSE_SCORE)) return null;

    const readJoint = (landmark: number): Joint => {
        const [x, y, , visibility] = landmarks.subarray(landmark * VALUES_PER_LANDMARK);
        const point = sharpen({ x: x / network.width, y: y / network.height }, heat, landmark);
        return { ...placeOnPicture(region, point.x, point.y), score: sigmoid(visibility) };
    };
    return {
        score,
        joints: mapJoints((_, index) => readJoint(LANDMARKS[index])),
        feet: {
            leftHeel: readJoint(FEET.leftHeel),
            rightHeel: readJoint(FEET.rightHeel),
            leftToe: readJoint(FEET.leftToe),
            rightToe: readJoint(FEET.rightToe),
        },
        world: mapJoints((_, index) => {
            const [x, y, z] = world.subarray(LANDMARKS[index] * 3);
            return { ...rotate({ x, y }, region.turn), z };
        }),
    };
};

/** Runs BlazePose on the person who stands roughly in this pose. */
export const lookClosely = (
    network: Network,
    picture: Picture,
    rough: Skeleton,
): Promise<FinePose | null> => {
    const region = frameBody(rough);
    return network.run(picture, region, (outputs) => readPose(outputs, network, region));
};
