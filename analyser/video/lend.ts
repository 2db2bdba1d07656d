import { createBirpc } from 'birpc';

import { portChannel } from '../protocol/channel';
import { createElementFrames, type ElementFrames } from './element';
import { openBytes, type OpenVideo } from './open-video';
import { readBytes, type VideoFile } from './video-file';

/** What a worker needs from the page to read a video. */
interface Lender extends ElementFrames {
    /** A Blob crosses to the worker as it is. For ranged bytes, only their size does. */
    source(): Blob | number;
    /** A bare buffer, which crosses without being copied. */
    read(start: number, end: number): Promise<ArrayBufferLike>;
}

/** On the page. Transfer the port to a worker. */
export const lendVideo = ({ bytes, playableUrl }: VideoFile): MessagePort => {
    const { port1, port2 } = new MessageChannel();
    const element = createElementFrames(playableUrl);
    createBirpc<object, Lender>(
        {
            source: () => (bytes instanceof Blob ? bytes : bytes.size),
            read: async (start, end) => (await readBytes(bytes, start, end)).buffer,
            frameAt: element.frameAt,
            close: () => {
                element.close();
                port1.close();
            },
        },
        portChannel(port1),
    );
    return port2;
};

/** In the worker. Closing the video also ends the loan. */
export const borrowVideo = async (port: MessagePort): Promise<OpenVideo> => {
    const page = createBirpc<Lender, object>({}, { ...portChannel(port), eventNames: ['close'] });
    const source = await page.source();
    const read = async (start: number, end: number) => new Uint8Array(await page.read(start, end));
    return openBytes(source instanceof Blob ? source : { size: source, read }, page);
};
