import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { createClient, type Client, type Upload } from '~/dev/server/client';
import type { DevBackend } from '~/dev/server/backend';
import type { AccessState } from '~/dev/server/logins';

import { scout } from '../bouts/scout';
import { repeat } from '../bouts/script';

/** Two seconds, rotated, with a GPS position, a phone's make, a title and a track name. */
export const TAGGED_CLIP = path.join(__dirname, 'tagged.mov');

export const AWKWARD_TEXT = `<b>"O'Neil"</b> & 👨‍👩‍👧 บัวขาว نسيم`;

export const makePicture = async (
    width: number,
    height: number,
    format: 'jpeg' | 'png' = 'jpeg',
) => {
    const picture = sharp({ create: { width, height, channels: 3, background: 'grey' } });
    return (await picture.toFormat(format).toBuffer()).toString('base64');
};

/** A short scripted bout as a device would send it, and the report that the device made of it. */
export const makeUpload = async (stance: 'orthodox' | 'southpaw' = 'orthodox') => {
    const durationSec = 36;
    const jabs = repeat({ from: 2, every: 3, count: 10 }, (at) => ({ at, strike: 'jab' }));
    const { measurements, report } = scout(
        { durationSec, target: [{ at: 0, stance }, ...jabs] },
        { framesPerSec: 10 },
    );
    const [tSec] = report.findings.flatMap(({ timestamps }) => timestamps);
    const upload: Upload = {
        details: {
            opponentName: AWKWARD_TEXT,
            discipline: 'boxing',
            fightDate: '2026-03-14',
            createdAt: new Date().toISOString(),
            video: {
                durationSec,
                width: 640,
                height: 360,
                framesPerSec: 30,
                sizeBytes: 5e6,
                firstFrameSec: 0,
                fingerprint: '5000000-1f',
            },
        },
        bout: { discipline: 'boxing', stretch: report.stretch, rounds: null },
        measurements,
        keyFrames: [
            { tSec, jpegBase64: await makePicture(stance === 'orthodox' ? 720 : 640, 360) },
        ],
    };
    return { ...upload, report };
};

/** A new account, signed in. */
export const newUser = async (backend: DevBackend, access: AccessState = 'active') => {
    const email = `${randomUUID()}@tapework.test`;
    const token = await backend.signIn(email, access);
    const client = createClient(backend.url, token);
    const { id } = await client.call('getAccount', {});
    return { ...client, id, email, token, files: () => listFiles(backend.dataDir, id) };
};

/** The names of the files under a folder whose path holds `part`. */
export const listFiles = async (folder: string, part = ''): Promise<string[]> =>
    (await readdir(folder, { recursive: true, withFileTypes: true }))
        .filter((entry) => entry.isFile() && entry.parentPath.includes(part))
        .map(({ name }) => name)
        .sort();

export const newNote = (analysisId: string, text: string, tSec = 12) => ({
    params: { id: randomUUID() },
    body: { analysisId, text, tSec, baseRevision: 0, deviceId: randomUUID(), sequence: 1 },
});

export const startShare = ({ call }: Client, analysisId: string, videoBytes: number | null) =>
    call('createShare', { body: { id: randomUUID(), analysisId, consent: true, videoBytes } });
