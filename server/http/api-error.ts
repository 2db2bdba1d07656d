import type { ErrorCode } from '~/contract/errors';

import { MINUTE_MS } from '../time';

/** A refusal whose message is meant for the user. */
export class ApiError extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly headers: Record<string, string | number> = {},
    ) {
        super(message);
    }
}

/** The same for what never existed and for what is another user's. */
export const notFound = () => new ApiError('not_found', 'That could not be found.');

export const signedOut = () =>
    new ApiError('signed_out', 'Sign in to continue.', { 'www-authenticate': 'Bearer' });

export const rateLimited = (waitMs: number) => {
    const minutes = Math.ceil(waitMs / MINUTE_MS);
    const words = new Intl.RelativeTimeFormat('en');
    const when =
        minutes > 90
            ? words.format(Math.ceil(minutes / 60), 'hour')
            : words.format(minutes, 'minute');
    return new ApiError('rate_limited', `Too many tries. Try again ${when}.`, {
        'retry-after': Math.ceil(waitMs / 1000),
    });
};
