import { z } from 'zod';

import { defineKind } from './kind';

/** Where a damaged file stopped decoding. */
export const damageKind = defineKind('damage', z.literal('broke'), {});
