/** Scripts that make WebCodecs fail in the ways that it does on some phones. */
export const DECODER_FAULTS = {
    'is missing': 'delete globalThis.VideoDecoder;',
    'reports an error': `VideoDecoder.prototype.decode = () => {
        throw new DOMException('Decoder failure', 'EncodingError');
    };`,
    'gives black frames': `{
        const { copyTo } = VideoFrame.prototype;
        VideoFrame.prototype.copyTo = async function (bytes) {
            const planes = await copyTo.call(this, bytes);
            bytes.fill(16).fill(128, planes[1].offset);
            return planes;
        };
    }`,
};

/** Runs a script on the page, and at the start of each worker that the page makes from a Blob. */
export const inPageAndWorkers = (script: string): string => `${script}
    Blob = new Proxy(Blob, {
        construct: (Real, [parts, options]) => new Real(
            options?.type === 'text/javascript' ? [${JSON.stringify(script)}, ...parts] : parts,
            options,
        ),
    });`;
