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
        if (range) request.setRequestHeader('Range', `bytes=${range[0]}-${range[1] - 1}`);
        request.onloadend = () => resolve(request.response && new Uint8Array(request.response));
        request.send();
    });
