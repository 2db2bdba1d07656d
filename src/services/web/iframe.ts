import type { Carrier } from '~/analyser/protocol/carrier';
import type { VideoHandOver } from '~/analyser/protocol/messages';

/** The frame has no sandbox, because the workers of a sandboxed one are given no WebCodecs. */
export const iframeCarrier =
    (loadPage: () => Promise<Blob>, blobOf: (name: string) => Promise<Blob>): Carrier =>
    async ({ receive }) => {
        const url = URL.createObjectURL(new Blob([await loadPage()], { type: 'text/html' }));
        const frame = document.createElement('iframe');
        Object.assign(frame, { src: url, title: 'Analyser', inert: true, ariaHidden: 'true' });
        // A frame that is not displayed gets less of the processor.
        frame.style.cssText =
            'position:fixed;top:0;left:0;width:1px;height:1px;border:0;opacity:0.01';

        const listen = ({ source, data }: MessageEvent<string>) => {
            if (source === frame.contentWindow) receive(data);
        };
        window.addEventListener('message', listen);
        document.body.append(frame);

        const send = (message: string | VideoHandOver) =>
            frame.contentWindow?.postMessage(message, '*');
        return {
            send,
            offer: async (name) => {
                const blob = await blobOf(name);
                send({ name, blob });
                return { name, sizeBytes: blob.size, url: null };
            },
            close: () => {
                window.removeEventListener('message', listen);
                frame.remove();
                URL.revokeObjectURL(url);
            },
        };
    };
