import { createBirpc, type BirpcReturn } from 'birpc';

import { portChannel } from '../protocol/channel';
import { conduct, type Errands } from './conduct';
import type { Conductor } from './run-conductor';

const page: BirpcReturn<Errands, Conductor> = createBirpc<Errands, Conductor>(
    { conduct: (commission) => conduct(commission, page) },
    { ...portChannel(self), eventNames: ['progress', 'release'] },
);
