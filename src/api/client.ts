import { type AxiosInstance, create } from 'axios';

import { parseJson } from '@/helpers/json';
import type { PieceUpload, Videos } from '@/services/types';
import {
    type ReplyOf,
    type RequestOf,
    type Route,
    type RouteName,
    routePath,
    ROUTES,
} from '~/contract/routes';

import { ApiError, unreadableReply } from './error';

const TIMEOUT_MS = 20_000;

export const createHttp = (baseURL: string): AxiosInstance =>
    create({ baseURL, timeout: TIMEOUT_MS });

interface Credentials {
    token: string;
    /** Ends every request of this sign-in. */
    signal?: AbortSignal;
    onSignedOut?(): void;
}

interface RawReply {
    status: number;
    headers: Record<string, unknown>;
    body: string;
}

const noReply = (): never => {
    throw new ApiError();
};

/** A client is tied to one token, so it can never send one account's data as another's. */
export const createApi = (http: AxiosInstance, credentials?: Credentials) => {
    const signal = credentials?.signal;
    const headers: Record<string, string> = credentials
        ? { authorization: `Bearer ${credentials.token}` }
        : {};

    const read = <Name extends RouteName>(name: Name, reply: RawReply): ReplyOf<Name> => {
        const route: Route = ROUTES[name];
        const { status } = reply;
        const body = parseJson(reply.body);
        if (status >= 400) {
            const retryAfter = reply.headers['retry-after']?.toString();
            const error = new ApiError({ status, body, retryAfter });
            if (error.signedOut) credentials?.onSignedOut?.();
            throw error;
        }
        const parsed = route.reply?.safeParse(body);
        if (parsed?.error && body !== undefined) throw unreadableReply();
        // A gym's Wi-Fi portal answers 200 to anything.
        if (status !== (route.status ?? 200) || parsed?.error) noReply();
        return parsed?.data as ReplyOf<Name>;
    };

    return {
        call: async <Name extends RouteName>(name: Name, request: RequestOf<Name>) => {
            const route: Route = ROUTES[name];
            const parts = request as { params?: { id: string }; query?: unknown; body?: unknown };
            const reply = await http
                .request<string>({
                    method: route.method,
                    url: routePath(route, parts.params),
                    params: parts.query,
                    data: parts.body,
                    headers,
                    signal,
                    responseType: 'text',
                    validateStatus: null,
                })
                .catch(noReply);
            return read(name, { ...reply, body: reply.data });
        },

        /** Goes through the device's uploader, because axios would hold the bytes in memory. */
        sendVideoPiece: async (
            shareId: string,
            videos: Pick<Videos, 'uploadPiece'>,
            videoName: string,
            range: Pick<PieceUpload, 'startByte' | 'endByte'>,
        ) => {
            const reply = await videos
                .uploadPiece(videoName, {
                    ...range,
                    url: http.getUri({
                        url: routePath(ROUTES.sendVideoPiece, { id: shareId }),
                        params: { offset: range.startByte },
                    }),
                    headers: { ...headers, 'content-type': 'application/octet-stream' },
                    signal,
                })
                .catch(noReply);
            return read('sendVideoPiece', reply);
        },
    };
};

export type Api = ReturnType<typeof createApi>;
