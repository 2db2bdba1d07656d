// Runs in the browser: the analyser as the web build hosts it, in an iframe that is handed a Blob.
import { iframeCarrier } from '@/services/web/iframe';
import { createAnalyserHost } from '~/analyser/protocol/host';
import { analyseFile } from '~/scripts/analyse/analyse-file';

const hostOf = ([page, video]: File[]) =>
    createAnalyserHost(
        iframeCarrier(
            async () => page,
            async () => video,
        ),
    );

Object.assign(window, { hostOf, analyseFile });
