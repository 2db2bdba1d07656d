import { ANALYSER_PAGE, SAMPLE_VIDEO } from './bundled';
import { runInBackground } from './phone/background';
import { files } from './phone/files';
import { assetFile } from './phone/folders';
import { shareLink, sharePdf } from './phone/sharing';
import { createThumbnails } from './phone/thumbnails';
import { token } from './phone/token';
import { createVideoStore } from './phone/video-store';
import { createWebViewCarrier } from './phone/web-view';
import type { PlatformParts } from './platform-parts';

export const createPlatformParts = (): PlatformParts => ({
    ...createWebViewCarrier(ANALYSER_PAGE),
    videoStore: createVideoStore(SAMPLE_VIDEO),
    files,
    token,
    preview: createThumbnails(),
    shareLink,
    sharePdf,
    assetAsBase64: async (asset) => (await assetFile(asset)).base64(),
    runInBackground,
});
