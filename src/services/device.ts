import { openSettings } from 'expo-linking';

import type { Analyser } from '~/analyser/protocol/analyser';
import { createAnalyserHost } from '~/analyser/protocol/host';

import { PDF_FONTS } from './bundled';
import { createPhoneCheck } from './check-phone';
import { copy } from './clipboard';
import { haptics } from './haptics';
import { whileAwake } from './keep-awake';
import { openStore } from './key-value';
import { createPlatformParts } from './platform';
import { createPreviews } from './previews';
import { onAppState, signals } from './signals';
import type { DeviceServices } from './types';
import { createVideos } from './videos';

/** Cheap enough for a headless launch: the analyser's page starts only when it is first used. */
export const createDeviceServices = (): DeviceServices => {
    const { carrier, videoStore, preview, assetAsBase64, shareLink, sharePdf, ...ownWay } =
        createPlatformParts();

    const host = createAnalyserHost(carrier);
    onAppState('background', host.leave);
    onAppState('active', host.wake);
    const analyser: Analyser<string> = {
        ...host,
        analyse: (name, job) => whileAwake(() => host.analyse(name, job)),
    };
    const videos = { ...createVideos(videoStore, analyser), openSettings };

    return {
        ...ownWay,
        analyser,
        videos,
        openStore,
        previews: createPreviews((name, tSec) => preview(name, tSec, analyser)),
        haptics,
        sharing: { shareLink, sharePdf, copy },
        loadPdfFonts: () =>
            Promise.all(
                PDF_FONTS.map(async ({ weight, asset }) => ({
                    weight,
                    base64: await assetAsBase64(asset),
                })),
            ),
        signals,
        checkPhone: createPhoneCheck(videos, analyser, Date.now),
    };
};
