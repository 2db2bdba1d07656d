import { z } from 'zod';

/** Every way in which the API says no, with its HTTP status. */
export const ERROR_STATUS = {
    invalid_request: 400,
    wrong_code: 400,
    signed_out: 401,
    no_entitlement: 402,
    not_found: 404,
    trial_used: 409,
    upload_incomplete: 409,
    wrong_offset: 409,
    deleted: 410,
    too_large: 413,
    quota_exceeded: 413,
    receipt_refused: 422,
    rate_limited: 429,
    server_error: 500,
    unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    /** A sentence that can be shown to the user. */
    message: z.string(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
