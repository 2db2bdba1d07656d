import { z } from 'zod';

import { viewSchema } from '~/contract/report';

import { defineKind } from '../kind';

/** Intervals that together cover the analysed stretch once. */
export const viewKind = defineKind('view', viewSchema, {});

export const cutKind = defineKind('cut', z.literal('cut'), {});

export const slowMotionKind = defineKind('slow_motion', z.literal('likely'), {});
