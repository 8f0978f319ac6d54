import {writeFileSync} from 'node:fs';
import {createExamples} from './fitting/examples';
import {fitClassifier} from './fitting/fitClassifier';
import {getDataDirectory, readClips} from './protocol/clips';

const OUTPUT_PATH = 'src/domain/cry/fittedClassifier.json';

const examples = createExamples(readClips(getDataDirectory()));
const classifier = fitClassifier(examples);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(classifier, null, 2)}\n`);
console.log(`Fitted ${OUTPUT_PATH} on ${examples.length} frames`);
