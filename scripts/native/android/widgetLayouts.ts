import {listModuleFiles} from './modules';
import {readElements} from './xml';

/** What `RemoteViews` inflates on every supported Android version. */
const ALLOWED_TAGS = [
  'AdapterViewFlipper',
  'AnalogClock',
  'Button',
  'Chronometer',
  'FrameLayout',
  'GridLayout',
  'GridView',
  'ImageButton',
  'ImageView',
  'LinearLayout',
  'ListView',
  'ProgressBar',
  'RelativeLayout',
  'StackView',
  'TextClock',
  'TextView',
  'ViewFlipper',
  'include',
];

export function findWidgetLayoutProblems(): string[] {
  return listModuleFiles('app', '.xml')
    .filter(path => /\/res\/layout[^/]*\/widget_/.test(path))
    .flatMap(path =>
      readElements(path)
        .filter(({tag}) => !ALLOWED_TAGS.includes(tag))
        .map(({tag}) => `${path}: RemoteViews cannot inflate ${tag}`),
    );
}
