import {useState} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {FullScreenLight} from '../../components/Features/FullScreen/FullScreenLight';
import {
  GestureFeedback,
  type FeedbackKind,
} from '../../components/Features/FullScreen/GestureFeedback';
import {getSwipeAction} from '../../domain/light/swipe';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectOutputSound} from '../../redux/selectors/playback';
import {stepSound, stepVolume} from '../../redux/thunks/playback';
import {toPercent} from '../../utils/toPercent';
import {styles} from './styles';

const STEP_ACTIONS = [
  {name: 'nextSound', label: 'Next sound', kind: 'sound', thunk: stepSound(1)},
  {
    name: 'previousSound',
    label: 'Previous sound',
    kind: 'sound',
    thunk: stepSound(-1),
  },
  {name: 'volumeUp', label: 'Volume up', kind: 'volume', thunk: stepVolume(1)},
  {
    name: 'volumeDown',
    label: 'Volume down',
    kind: 'volume',
    thunk: stepVolume(-1),
  },
] as const;

const ACCESSIBILITY_ACTIONS = [
  {name: 'activate', label: 'Exit full screen'},
  ...STEP_ACTIONS.map(({name, label}) => ({name, label})),
];

export function FullScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const spokenValue = useAppSelector(
    state =>
      `${selectOutputSound(state).name}, volume ${toPercent(state.settings.volume)}%`,
  );
  const [feedback, setFeedback] = useState<{kind: FeedbackKind; key: number}>({
    kind: 'hint',
    key: 0,
  });

  function runStep(actionName: string | null) {
    const action = STEP_ACTIONS.find(({name}) => name === actionName);
    if (action) {
      dispatch(action.thunk);
      setFeedback(({key}) => ({kind: action.kind, key: key + 1}));
    }
  }

  function runAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'activate') {
      navigation.goBack();
    } else {
      runStep(nativeEvent.actionName);
    }
  }

  const swipe = usePanGesture({
    testID: 'swipe',
    runOnJS: true,
    onDeactivate: ({canceled, translationX, translationY}) => {
      if (!canceled) {
        runStep(getSwipeAction(translationX, translationY));
      }
    },
  });
  const doubleTap = useTapGesture({
    testID: 'doubleTap',
    runOnJS: true,
    numberOfTaps: 2,
    onActivate: () => navigation.goBack(),
  });

  return (
    <GestureDetector gesture={useCompetingGestures(swipe, doubleTap)}>
      <View
        accessible
        role="button"
        aria-label="Exit full screen"
        aria-valuetext={spokenValue}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAccessibilityAction}
        onAccessibilityEscape={() => navigation.goBack()}
        style={styles.screen}>
        <FullScreenLight />
        <GestureFeedback key={feedback.key} kind={feedback.kind} />
      </View>
    </GestureDetector>
  );
}
