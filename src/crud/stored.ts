import { z } from 'zod';

import { parseJson } from '@/helpers/json';

/** Raise it, and convert in `unpack`, when the shape of anything kept on the device changes. */
const STORED_FORMAT = 1;

const envelopeSchema = z.object({ format: z.literal(STORED_FORMAT), data: z.unknown() });

export const pack = (data: unknown): string => JSON.stringify({ format: STORED_FORMAT, data });

/** `null` for text that is missing, damaged or from a newer version. It is left as it is. */
export const unpack = <Data>(schema: z.ZodType<Data>, text: string | null): Data | null =>
    schema.safeParse(envelopeSchema.safeParse(parseJson(text)).data?.data).data ?? null;
