import { createBirpc } from 'birpc';

import { portChannel } from '../protocol/channel';
import { createWorker } from './create-worker';

createBirpc(createWorker(), portChannel(self));
