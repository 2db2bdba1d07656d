import { failures } from '@/locale/en/failures';
import { type ErrorCode, errorSchema } from '~/contract/errors';

const TIMED_OUT = 408;
const SIGNED_OUT = 401;
const UPGRADE_REQUIRED = 426;
const TOO_MANY_REQUESTS = 429;

export interface Reply {
    status: number;
    body: unknown;
    retryAfter?: string;
}

/** A request that did not succeed. The message can be shown to the user. */
export class ApiError extends Error {
    override readonly name = 'ApiError';
    /** `null` when no reply came. */
    readonly status: number | null;
    readonly code: ErrorCode | null;
    private readonly retryAfter: string;

    constructor(reply?: Reply, message?: string) {
        const said = errorSchema.safeParse(reply?.body).data;
        super(
            message ??
                said?.message ??
                (reply ? failures.serverError(reply.status) : failures.noReply),
        );
        this.status = reply?.status ?? null;
        this.code = said?.code ?? null;
        this.retryAfter = reply?.retryAfter ?? '';
    }

    get signedOut(): boolean {
        return this.status === SIGNED_OUT;
    }

    /** The same request would get the same answer, so it is not retried. */
    get refused(): boolean {
        const { status } = this;
        if (status === null || status < 400 || status >= 500) return false;
        return ![SIGNED_OUT, TIMED_OUT, TOO_MANY_REQUESTS].includes(status);
    }

    /** What the request named is not on the server, or no longer. */
    get gone(): boolean {
        return this.code === 'not_found' || this.code === 'deleted';
    }

    /** How long the server asked us to stay away. Retry-After holds seconds or a date. */
    pauseMs(now: Date): number {
        const ms = Number(this.retryAfter) * 1000 || Date.parse(this.retryAfter) - now.getTime();
        return ms > 0 ? ms : 0;
    }
}

/** Asking again would not help, so it counts as a refusal. */
export const unreadableReply = (): ApiError =>
    new ApiError({ status: UPGRADE_REQUIRED, body: null }, failures.unreadableReply);

export const isRefused = (error: unknown): error is ApiError =>
    error instanceof ApiError && error.refused;

/** For `.catch` on a request whose subject may have been deleted already. */
export const allowGone = (error: unknown): null => {
    if (error instanceof ApiError && error.gone) return null;
    throw error;
};
