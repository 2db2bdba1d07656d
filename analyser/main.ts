import { createAnalyser } from './create-analyser';
import { servePage } from './page/serve-page';
import { chooseAccelerator } from './workers/choose-accelerator';
import { unpackWorkerKit, type WorkerKit } from './workers/embedded';
import { openLane } from './workers/lane';
import { MOST_WORKERS } from './workers/memory-budget';
import { createPool } from './workers/pool';

let kit: Promise<WorkerKit> | undefined;
const openKit = () => (kit ??= unpackWorkerKit());
const conductorUrl = async () => (await openKit()).conductorUrl;
const newLane = async () => openLane(await openKit());
const pool = createPool(Math.min(navigator.hardwareConcurrency, MOST_WORKERS), newLane);

servePage(createAnalyser({ pool, conductorUrl }, () => chooseAccelerator(newLane)));
