import { z } from 'zod';

import { VIDEO_LIMITS } from '~/contract/limits';
import type { Measurement } from '~/contract/measurement';

type Detail = NonNullable<Measurement['detail']>;

/** A Measurement of a known kind. An event ends when it starts. */
export interface Row<Value = Measurement['value'], Facts = unknown> {
    tSec: number;
    endSec: number;
    value: Value;
    confidence: number;
    detail: Facts;
}

/** Ties a measure, which writes rows on the device, to the findings that read them on the server. */
export interface Kind<Value, Facts> {
    name: string;
    write(row: Omit<Row<Value, Facts>, 'endSec'> & { endSec?: number }): Measurement;
    /** `null` for a row that does not fit the kind. */
    read(measurement: Measurement): Row<Value, Facts> | null;
}

export type RowOf<K> = K extends Kind<infer Value, infer Facts> ? Row<Value, Facts> : never;

/** A length of time. It is bounded, so that no sum of what a device sent can overflow. */
export const secondsSchema = z.number().min(0).max(VIDEO_LIMITS.maxSec);

/** Rounds to thousandths. Adding 0 turns -0 into 0, as JSON would. */
const tidy = <Value>(value: Value): Value =>
    (typeof value === 'number' ? Math.round(value * 1000) / 1000 + 0 : value) as Value;

export const defineKind = <
    Value extends Measurement['value'],
    Shape extends Record<string, z.ZodType<Detail[string]>>,
>(
    name: string,
    value: z.ZodType<Value>,
    detailShape: Shape,
): Kind<Value, z.infer<z.ZodObject<Shape>>> => {
    const detail = z.object(detailShape);
    return {
        name,
        write: (row) => {
            const facts = Object.entries(row.detail as Detail);
            return {
                kind: name,
                tSec: tidy(row.tSec),
                ...(row.endSec !== undefined && { endSec: tidy(row.endSec) }),
                value: tidy(row.value),
                confidence: tidy(row.confidence),
                ...(facts.length > 0 && {
                    detail: Object.fromEntries(facts.map(([key, fact]) => [key, tidy(fact)])),
                }),
            };
        },
        read: ({ tSec, endSec = tSec, confidence, ...sent }) => {
            const [parsed, facts] = [
                value.safeParse(sent.value),
                detail.safeParse(sent.detail ?? {}),
            ];
            if (!parsed.success || !facts.success || endSec < tSec) return null;
            return { tSec, endSec, confidence, value: parsed.data, detail: facts.data };
        },
    };
};
