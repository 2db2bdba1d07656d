import { sum } from 'd3-array';
import sharp from 'sharp';

import { KEY_FRAME_LIMITS } from '~/contract/limits';
import { routePath, ROUTES } from '~/contract/routes';
import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';

import { expect, test } from '../harness/fixtures';
import { keepPoses } from '../harness/kept-poses';
import { API_HOST } from '../harness/site';
import { button, startAnalysis, waitForReport } from '../harness/steps';

const CARRYING_ROUTES = ['createAnalysis', 'sendMeasurements', 'sendKeyFrame', 'generate'];
/** The name, the video's length and size, and the stretch. */
const DETAILS_MAX_BYTES = 1000;
const HEADERS_MAX_BYTES = 1500;
const FRAMES_PER_SEC = 30;

test('check 11: an analysis sends Measurements and at most 12 small frames, and no video', async ({
    phone,
    site,
}) => {
    await phone.signIn();
    const earlier = phone.requests.length;
    const id = await startAnalysis(phone.page, { clip: SAMPLE_CLIP });
    await waitForReport(phone.page);
    // The Report opens on the phone's own preview, while the upload may still be under way.
    await button(phone.page, 'Back').click();
    await expect(button(phone.page, /Red Corner Ready/)).toBeVisible();
    await keepPoses(phone.page, id, SAMPLE_CLIP);

    const traffic = phone.requests.slice(earlier);
    const sent = Object.fromEntries(CARRYING_ROUTES.map((name) => [name, []]));

    for (const request of traffic.filter((one) => !/^(blob|data):/.test(one.url()))) {
        const { host, origin, pathname, search } = new URL(request.url());
        const body = request.postDataBuffer() ?? Buffer.alloc(0);
        const headers = await request.allHeaders();
        // The browser's own count, since it does not show us the body of a file upload.
        expect(Number(headers['content-length'] ?? 0), pathname).toBe(body.length);
        expect(JSON.stringify(headers).length).toBeLessThan(HEADERS_MAX_BYTES);
        if (origin === site.url && request.method() === 'GET') continue;

        expect([host, search]).toEqual([API_HOST, '']);
        const [name, route] = Object.entries(ROUTES).find(
            ([, one]) => one.method === request.method() && routePath(one, { id }) === pathname,
        );
        if (route.method === 'GET') continue;

        expect(CARRYING_ROUTES).toContain(name);
        // Parsing drops whatever the contract does not name, so equal lengths leave no byte over.
        const parsed = route.body.parse(JSON.parse(body.toString()));
        expect(Buffer.byteLength(JSON.stringify(parsed))).toBe(body.length);
        sent[name].push(parsed);
    }

    expect(JSON.stringify([sent.createAnalysis, sent.generate]).length).toBeLessThan(
        DETAILS_MAX_BYTES,
    );

    const rows = sum(sent.sendMeasurements, ({ measurements }) => measurements.length);
    expect(rows).toBeGreaterThan(0);
    expect(rows).toBeLessThan(SAMPLE_CLIP.script.durationSec * FRAMES_PER_SEC);

    expect(sent.sendKeyFrame.length).toBeGreaterThan(0);
    expect(sent.sendKeyFrame.length).toBeLessThanOrEqual(KEY_FRAME_LIMITS.count);
    for (const { jpegBase64 } of sent.sendKeyFrame) {
        const jpeg = Buffer.from(jpegBase64, 'base64');
        const { format, width, height } = await sharp(jpeg).metadata();
        expect(format).toBe('jpeg');
        expect(Math.max(width, height)).toBeLessThanOrEqual(KEY_FRAME_LIMITS.longSidePx);
        // One picture, with nothing after its end marker.
        expect(jpeg.indexOf('ffd9', jpeg.indexOf('ffda', 'hex'), 'hex')).toBe(jpeg.length - 2);
    }
});
