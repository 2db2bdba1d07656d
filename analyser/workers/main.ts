import { createBirpc, type BirpcReturn } from 'birpc';

import { portChannel } from '../protocol/channel';
import { createWorker, type PageFunctions, type WorkerFunctions } from './create-worker';

const page: BirpcReturn<PageFunctions, WorkerFunctions> = createBirpc(
    createWorker({
        moveNet: { arrayBuffer: () => page.readModel('moveNet') },
        blazePose: { arrayBuffer: () => page.readModel('blazePose') },
    }),
    portChannel(self),
);
