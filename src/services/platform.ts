import { runInBackground } from './phone/background';
import { files } from './phone/files';
import { assetFile } from './phone/folders';
import { shareLink, sharePdf } from './phone/sharing';
import { token } from './phone/token';
import { thumbnailOf, videoStore } from './phone/video-store';
import { createWebViewCarrier } from './phone/web-view';
import type { PlatformParts } from './platform-parts';

export const createPlatformParts = (): PlatformParts => ({
    ...createWebViewCarrier(),
    videoStore,
    files,
    token,
    preview: thumbnailOf,
    shareLink,
    sharePdf,
    assetAsBase64: async (asset) => (await assetFile(asset)).base64(),
    runInBackground,
});
