import type {Classifier} from '../../../src/domain/cry/classifier';
import type {Clip} from '../protocol/clips';
import {createExamples} from './examples';
import {fitClassifier} from './fitClassifier';

const FOLD_COUNT = 10;

/** Returns, for each of `clips`, a classifier fitted without any recording by its author. */
export function fitHeldOutClassifiers(clips: Clip[]): Classifier[] {
  const examples = createExamples(clips);
  const authors = [...new Set(clips.map(({author}) => author))];
  const getFoldIndex = (author: string) => authors.indexOf(author) % FOLD_COUNT;
  const foldClassifiers = Array.from({length: FOLD_COUNT}, (_, foldIndex) =>
    fitClassifier(
      examples.filter(
        ({author}) => author === null || getFoldIndex(author) !== foldIndex,
      ),
    ),
  );
  return clips.map(({author}) => foldClassifiers[getFoldIndex(author)]!);
}
