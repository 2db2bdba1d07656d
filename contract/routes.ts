import { z } from 'zod';

import {
    accountSchema,
    codeRequestSchema,
    receiptSchema,
    sessionSchema,
    signInSchema,
} from './account';
import {
    analysisChangeSchema,
    analysisListSchema,
    analysisSchema,
    analysisSummarySchema,
    generateSchema,
    keyFramesSchema,
    keyFrameUploadSchema,
    measurementBatchSchema,
    newAnalysisSchema,
} from './analysis';
import { noteEditSchema, notesSchema, noteStampSchema } from './note';
import { newShareSchema, shareSchema, videoOffsetSchema } from './share';

export interface Route {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    /** Every other route needs a bearer token. */
    public?: true;
    params?: z.ZodType<{ id: string }>;
    query?: z.ZodType;
    body?: z.ZodType;
    /** The body is sent as application/octet-stream, not as JSON. */
    binary?: true;
    /** 200 unless given. */
    status?: 202 | 204;
    reply?: z.ZodType;
}

const params = z.object({ id: z.uuid() });
const analysis = { path: '/analyses/:id', params };
const keyFrames = { path: '/analyses/:id/keyframes', params };
const note = { path: '/notes/:id', params, reply: notesSchema };
const share = { path: '/shares/:id', params };

/** The whole API. The server registers its handlers from this table and the app calls through it. */
export const ROUTES = {
    requestCode: {
        method: 'POST',
        path: '/auth/code',
        public: true,
        body: codeRequestSchema,
        status: 202,
    },
    verifyCode: {
        method: 'POST',
        path: '/auth/verify',
        public: true,
        body: signInSchema,
        reply: sessionSchema,
    },
    signOut: { method: 'DELETE', path: '/auth/session', status: 204 },

    getAccount: { method: 'GET', path: '/me', reply: accountSchema },
    deleteAccount: { method: 'DELETE', path: '/me', status: 204 },
    startTrial: { method: 'POST', path: '/me/trial', body: z.object({}), reply: accountSchema },
    sendReceipt: { method: 'POST', path: '/me/receipt', body: receiptSchema, reply: accountSchema },

    listAnalyses: { method: 'GET', path: '/analyses', reply: analysisListSchema },
    createAnalysis: {
        method: 'PUT',
        ...analysis,
        body: newAnalysisSchema,
        reply: analysisSummarySchema,
    },
    changeAnalysis: {
        method: 'PATCH',
        ...analysis,
        body: analysisChangeSchema,
        reply: analysisSummarySchema,
    },
    getAnalysis: { method: 'GET', ...analysis, reply: analysisSchema },
    deleteAnalysis: { method: 'DELETE', ...analysis, status: 204 },
    sendMeasurements: {
        method: 'POST',
        path: '/analyses/:id/measurements',
        params,
        body: measurementBatchSchema,
        status: 204,
    },
    sendKeyFrame: { method: 'POST', ...keyFrames, body: keyFrameUploadSchema, status: 204 },
    getKeyFrames: { method: 'GET', ...keyFrames, reply: keyFramesSchema },
    generate: {
        method: 'POST',
        path: '/analyses/:id/generate',
        params,
        body: generateSchema,
        status: 202,
        reply: analysisSummarySchema,
    },

    listNotes: { method: 'GET', path: '/analyses/:id/notes', params, reply: notesSchema },
    saveNote: { method: 'PUT', ...note, body: noteEditSchema },
    deleteNote: { method: 'DELETE', ...note, query: noteStampSchema },

    createShare: { method: 'POST', path: '/shares', body: newShareSchema, reply: shareSchema },
    getShare: { method: 'GET', ...share, reply: shareSchema },
    sendVideoPiece: {
        method: 'PUT',
        path: '/shares/:id/video',
        params,
        query: videoOffsetSchema,
        body: z.custom<Uint8Array>((body) => body instanceof Uint8Array, 'Expected bytes'),
        binary: true,
        reply: shareSchema,
    },
    revokeShare: { method: 'DELETE', ...share, status: 204 },
} as const satisfies Record<string, Route>;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;

/** The parts of a request that a route has. */
export type PartOf<Name extends RouteName> = keyof Routes[Name] & ('params' | 'query' | 'body');

export type RequestOf<Name extends RouteName> = {
    [Part in PartOf<Name>]: z.input<Routes[Name][Part]>;
};

export type ReplyOf<Name extends RouteName> = Routes[Name] extends { reply: infer Reply }
    ? z.output<Reply>
    : void;

export const routePath = ({ path }: Route, values?: { id: string }): string =>
    values ? path.replace(':id', encodeURIComponent(values.id)) : path;
