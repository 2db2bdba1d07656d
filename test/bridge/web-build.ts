// Runs in the browser: the analyser as the web build hosts it, in an iframe that is handed a Blob.
import { iframeCarrier } from '@/services/web/iframe';
import { createAnalyserHost } from '~/analyser/protocol/host';
import { analyseFile, type FileJob } from '~/scripts/analyse/analyse-file';

Object.assign(window, {
    analyseAsWebBuild: ([page, video]: File[], job: FileJob) => {
        const host = createAnalyserHost(
            iframeCarrier(
                async () => page,
                async () => video,
            ),
        );
        return analyseFile(host, job).finally(host.close);
    },
});
