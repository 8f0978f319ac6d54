import {useState} from 'react';
import {TextInput} from 'react-native';
import {
  parseTimerMinutes,
  TIMER_MINUTES_RANGE,
} from '../../../domain/settings/settings';
import {colors} from '../../../theme';
import {AppText} from '../../UI/AppText';
import {Notice} from '../../UI/Notice';
import {PillButton} from '../../UI/PillButton';
import {styles} from './styles';

const RANGE_TEXT = `${TIMER_MINUTES_RANGE.min} to ${TIMER_MINUTES_RANGE.max}`;

type Props = {onSubmit: (minutes: number) => void};

export function CustomTimerForm({onSubmit}: Props) {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitText() {
    const minutes = parseTimerMinutes(text);
    setIsInvalid(minutes === null);
    if (minutes !== null) {
      onSubmit(minutes);
    }
  }

  return (
    <>
      <AppText variant="label">Minutes, from {RANGE_TEXT}</AppText>
      <TextInput
        aria-label="Minutes"
        autoFocus
        inputMode="numeric"
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        style={styles.input}
      />
      {isInvalid && (
        <Notice
          isError
          message={`Enter a whole number of minutes from ${RANGE_TEXT}.`}
        />
      )}
      <PillButton label="Set timer" variant="filled" onPress={submitText} />
    </>
  );
}
