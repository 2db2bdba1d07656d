import { createBirpc, type BirpcReturn } from 'birpc';

import { MODEL_FILE_NAMES, type ModelFiles } from '../models/assets';
import { portChannel } from '../protocol/channel';
import { createWorker, type PageFunctions, type WorkerFunctions } from './create-worker';

const files = Object.fromEntries(
    MODEL_FILE_NAMES.map((name) => [name, { arrayBuffer: () => page.readModel(name) }]),
) as ModelFiles;

const page: BirpcReturn<PageFunctions, WorkerFunctions> = createBirpc(
    createWorker(files),
    portChannel(self),
);
