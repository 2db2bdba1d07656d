import { jpegUri } from '~/report/jpeg-uri';

import { ANALYSER_PAGE, PDF_FONTS, SAMPLE_VIDEO } from './bundled';
import type { PlatformParts } from './platform-parts';
import { preloadAssets } from './web/assets';
import { files } from './web/files';
import { iframeCarrier } from './web/iframe';
import { toBase64 } from './web/encoding';
import { shareLink, sharePdf } from './web/sharing';
import { token } from './web/token';
import { createVideoStore } from './web/video-store';

const PREVIEW_PX = 480;

export const createPlatformParts = (): PlatformParts => {
    const loadAsset = preloadAssets([
        ANALYSER_PAGE,
        SAMPLE_VIDEO,
        ...PDF_FONTS.map(({ asset }) => asset),
    ]);
    const { videoStore, blobOf } = createVideoStore(() => loadAsset(SAMPLE_VIDEO));
    return {
        carrier: iframeCarrier(() => loadAsset(ANALYSER_PAGE), blobOf),
        // The carrier adds its iframe to the document itself.
        AnalyserView: () => null,
        videoStore,
        files,
        token,
        preview: async (name, tSec, analyser) => {
            const [still] = await analyser.stills(name, [tSec], PREVIEW_PX);
            return jpegUri(still.jpegBase64);
        },
        shareLink,
        sharePdf,
        assetAsBase64: async (asset) => toBase64(await loadAsset(asset)),
        // A closed tab runs nothing. Waiting work is sent when the app is next opened.
        runInBackground: async () => {},
    };
};
