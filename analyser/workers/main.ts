import { createBirpc, type BirpcReturn } from 'birpc';

import { portChannel } from '../protocol/channel';
import { createWorker, type PageFunctions, type WorkerFunctions } from './create-worker';
import { unpackParcel } from './parcel';

const page: BirpcReturn<PageFunctions, WorkerFunctions> = createBirpc(
    createWorker((name) => page.readModel(name).then(unpackParcel)),
    portChannel(self),
);
