import type { ByteRange } from './ranged-bytes';

/**
 * A file on the device, or `null` where the page cannot read it. Whatever the host sends comes as a
 * script, which Chromium keeps for minutes: sent that way, a video takes twice its size in memory.
 */
export const readLocalFile = (url: string, range?: ByteRange): Promise<Uint8Array | null> =>
    new Promise((resolve) => {
        // `fetch` takes no file: address.
        const request = new XMLHttpRequest();
        request.open('GET', url);
        request.responseType = 'arraybuffer';
        if (range) {
            const [start, end] = range;
            request.setRequestHeader('Range', `bytes=${start}-${end - 1}`);
            // A web view that ignored the range would load the whole video.
            request.onprogress = ({ loaded }) => loaded > end - start && request.abort();
        }
        request.onloadend = () => resolve(request.response && new Uint8Array(request.response));
        request.send();
    });
