import { createHash } from 'node:crypto';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import { eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { keyFrameOf } from '~/report/arrange';
import { FONT_PATH, renderMissingPage, renderSharedPage } from '~/report/html/page';
import { PAGE_SCRIPT } from '~/report/html/page-script';
import { PAGE_STYLES } from '~/report/html/page-styles';

import { readKeyFrames } from '../analyses/key-frames';
import { reports } from '../db/schema';
import { readNotes } from '../notes/records';
import type { Services } from '../services';
import { DAY_MS } from '../time';
import { findLiveLink, linkPath, videoStateOf, type Link } from './records';

const hashOf = (code: string) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`;

/** The shared page's one style and one script, and files from this server. Nothing else. */
export const contentPolicy = () => ({
    defaultSrc: ["'none'"],
    scriptSrc: [hashOf(PAGE_SCRIPT)],
    styleSrc: ["'self'", hashOf(PAGE_STYLES)],
    fontSrc: ["'self'"],
    imgSrc: ["'self'", 'data:'],
    mediaSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
});

const sendPage = (reply: FastifyReply, page: string) =>
    reply.type('text/html; charset=utf-8').send(page);

export const sendMissingPage = (reply: FastifyReply) =>
    sendPage(reply.code(404), renderMissingPage());

/** What a link's recipient loads, with no account: the page, its frames, its video and its font. */
export const serveSharedView = async (app: FastifyInstance, { db, clock, config }: Services) => {
    await app.register(fastifyStatic, {
        root: path.dirname(require.resolve('@fontsource-variable/inter/package.json')),
        prefix: FONT_PATH,
        maxAge: '30d',
    });
    // Never cached, so that revoking a link takes effect at once.
    const sendStored = (reply: FastifyReply, handle?: string | null) =>
        handle
            ? reply.sendFile(handle, config.dataDir, { cacheControl: false })
            : sendMissingPage(reply);

    const serve = (
        ending: string,
        respond: (link: Link, reply: FastifyReply, tSec?: string) => Promise<unknown>,
    ) =>
        app.get<{ Params: { token: string; tSec?: string } }>(
            linkPath(':token') + ending,
            async ({ params }, reply) => {
                const link = await findLiveLink(db, params.token);
                return link ? respond(link, reply, params.tSec) : sendMissingPage(reply);
            },
        );

    const readReport = async ({ analysis }: Link) =>
        (await db.select().from(reports).where(eq(reports.analysisId, analysis.id))).at(0)?.report;

    serve('', async (link, reply) => {
        const { share, analysis } = link;
        const [report, notes, frames] = await Promise.all([
            readReport(link),
            readNotes(db, analysis.id),
            readKeyFrames(db, analysis),
        ]);
        if (!report) return sendMissingPage(reply);
        const [now, base] = [clock.now(), linkPath(share.token)];
        const content = {
            ...analysis,
            report,
            notes: notes.filter(({ deleted }) => !deleted),
            keyFrames: frames.map(({ tSec, box }) => ({
                tSec,
                box,
                src: `${base}/frames/${tSec}`,
            })),
        };
        const video = {
            ...analysis.video,
            state: videoStateOf(share, now),
            src: `${base}/video`,
            daysLeft: Math.ceil((share.videoExpiresAt.getTime() - now.getTime()) / DAY_MS),
        };
        return sendPage(reply, renderSharedPage(content, video));
    });

    serve('/frames/:tSec', async (link, reply, wanted) => {
        const { analysis } = link;
        const [report, frames] = await Promise.all([readReport(link), readKeyFrames(db, analysis)]);
        const frame = report?.findings
            .filter(({ id }) => !analysis.hiddenFindingIds.includes(id))
            .map((finding) => keyFrameOf(finding, frames))
            .find((each) => each?.tSec === Number(wanted));
        return sendStored(reply, frame?.fileHandle);
    });

    serve('/video', async ({ share }, reply) =>
        sendStored(
            reply,
            videoStateOf(share, clock.now()) === 'ready' ? share.videoFileHandle : null,
        ),
    );
};
