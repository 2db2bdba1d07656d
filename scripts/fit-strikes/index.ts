import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { LIMB_KINDS } from '~/engine/measures/strikes/limbs';

import { fit } from './fit';
import { readRecordings } from './recordings';
import { planLessons } from './syllabus';

const WEIGHTS_FILE = 'engine/measures/strikes/weights.json';

const [folder] = parseArgs({ allowPositionals: true }).positionals;
if (!folder) {
    console.error('Usage: npm run fit:strikes -- FOLDER (holding accad/, cmu/ and thai-boxing/)');
    process.exit(1);
}

const examples = planLessons(readRecordings(folder)).flatMap((makeExamples) => makeExamples());
console.log(`Fitting on ${examples.length} candidates`);
const weights = Object.fromEntries(
    LIMB_KINDS.map((kind) => [
        kind,
        { spotter: fit(examples, kind, 'spotter'), namer: fit(examples, kind, 'namer') },
    ]),
);
writeFileSync(WEIGHTS_FILE, `${JSON.stringify(weights, null, 4)}\n`);
console.log(`Wrote ${WEIGHTS_FILE}`);
