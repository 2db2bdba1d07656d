import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { MEASUREMENT_BATCH, type Analysis, type KeyFrame } from '~/contract/analysis';
import type { Measurement } from '~/contract/measurement';
import {
    routePath,
    ROUTES,
    type ReplyOf,
    type RequestOf,
    type Route,
    type RouteName,
} from '~/contract/routes';
import type { Bout } from '~/contract/setup';
import { VIDEO_PIECE_MAX_BYTES } from '~/contract/share';

/** All that a device sends for one revision of an analysis. */
export interface Upload {
    details: RequestOf<'createAnalysis'>['body'];
    bout: Bout;
    measurements: Measurement[];
    keyFrames: KeyFrame[];
}

interface AnyRequest {
    params?: { id: string };
    query?: object;
    body?: unknown;
}

const POLL_MS = 50;
const PATIENCE_MS = 5 * 60_000;

export const pollUntil = async <Value>(
    read: () => Promise<Value>,
    isDone: (value: Value) => boolean,
    everyMs = POLL_MS,
): Promise<Value> => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
        const value = await read();
        if (isDone(value)) return value;
        await sleep(everyMs, undefined, { signal });
    }
};

/** Plays a device over HTTP, for seeding, tests and benchmarks. With several servers, they take turns. */
export const createClient = (servers: string | string[], token?: string) => {
    const urls = [servers].flat();
    let turn = 0;

    const send = (name: RouteName, { params, query, body }: AnyRequest = {}) => {
        const route: Route = ROUTES[name];
        const search = new URLSearchParams({ ...query });
        const type = route.binary ? 'application/octet-stream' : 'application/json';
        return fetch(`${urls[turn++ % urls.length]}${routePath(route, params)}?${search}`, {
            method: route.method,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(body !== undefined && { 'content-type': type }),
            },
            body: ArrayBuffer.isView(body) ? (body as BodyInit) : JSON.stringify(body),
        });
    };

    /** A refusal is thrown, with its `status` and `code`. */
    const call = async <Name extends RouteName>(
        name: Name,
        request: RequestOf<Name>,
    ): Promise<ReplyOf<Name>> => {
        const response = await send(name, request as AnyRequest);
        const text = await response.text();
        const reply = text ? JSON.parse(text) : undefined;
        if (!response.ok) throw Object.assign(new Error(), reply, { status: response.status });
        return reply;
    };

    /** Sends everything, and gives the request that would start `generate`. */
    const stage = async (upload: Upload, id: string = randomUUID(), revision = 1) => {
        const { details, bout, keyFrames } = upload;
        const params = { id };
        const { size } = MEASUREMENT_BATCH;
        const batchCount = Math.ceil(upload.measurements.length / size);
        await call('createAnalysis', { params, body: details });
        for (let batch = 0; batch < batchCount; batch++) {
            const measurements = upload.measurements.slice(batch * size, (batch + 1) * size);
            await call('sendMeasurements', { params, body: { revision, batch, measurements } });
        }
        for (const [index, frame] of keyFrames.entries()) {
            await call('sendKeyFrame', { params, body: { revision, index, ...frame } });
        }
        return { params, body: { revision, bout, batchCount, keyFrameCount: keyFrames.length } };
    };

    const settled = (id: string, everyMs?: number): Promise<Analysis> =>
        pollUntil(
            () => call('getAnalysis', { params: { id } }),
            ({ status }) => status !== 'generating',
            everyMs,
        );

    const analyse = async (...what: Parameters<typeof stage>) =>
        settled((await call('generate', await stage(...what))).id);

    /** Makes a link, uploads the file and waits until the server has dealt with it. */
    const shareVideo = async (analysisId: string, file: string) => {
        const { size: videoBytes } = await stat(file);
        const body = { id: randomUUID(), analysisId, consent: true, videoBytes } as const;
        const { id, receivedBytes } = await call('createShare', { body });
        let offset = receivedBytes;
        for await (const piece of createReadStream(file, {
            start: offset,
            highWaterMark: VIDEO_PIECE_MAX_BYTES,
        })) {
            await call('sendVideoPiece', { params: { id }, query: { offset }, body: piece });
            offset += piece.length;
        }
        return pollUntil(
            () => call('getShare', { params: { id } }),
            ({ video }) => video !== 'processing',
        );
    };

    return { send, call, stage, settled, analyse, shareVideo };
};
export type Client = ReturnType<typeof createClient>;
