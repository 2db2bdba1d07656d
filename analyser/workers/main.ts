import { createBirpc, type BirpcReturn } from 'birpc';

import { MODEL_FILE_NAMES, type ModelFileName, type ModelFiles } from '../models/assets';
import { portChannel } from '../protocol/channel';
import { createWorker, type PageFunctions, type WorkerFunctions } from './create-worker';

// Asked for once: what crosses from the page stays in memory until the collector next runs.
const held: Partial<Record<ModelFileName, Promise<ArrayBuffer>>> = {};
const files = Object.fromEntries(
    MODEL_FILE_NAMES.map((name) => [
        name,
        { arrayBuffer: () => (held[name] ??= page.readModel(name)) },
    ]),
) as ModelFiles;

const page: BirpcReturn<PageFunctions, WorkerFunctions> = createBirpc(
    createWorker(files),
    portChannel(self),
);
