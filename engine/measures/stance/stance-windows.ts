import { stanceSchema } from '~/contract/charts';

import { defineKind } from '../kind';
import { findWindows } from '../runs';
import type { Measure } from '../scene';

export const stanceWindowKind = defineKind('stance', stanceSchema, {});

export const measureStanceWindows: Measure = ({ frames, stances }) =>
    findWindows(frames, 2, (_, index) => stances[index].stance !== null).flatMap(({ indexes }) => {
        const middle = indexes[indexes.length >> 1];
        const { stance, confidence } = stances[middle];
        if (!stance) return [];
        return stanceWindowKind.write({
            tSec: frames[middle].tSec,
            value: stance,
            confidence,
            detail: {},
        });
    });
