import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform} from 'react-native';
import {usePlatform} from '../../../context/PlatformContext';
import {colors} from '../../../theme';
import type {DateTimePickerProps} from '../../../types/dateTimePicker';
import {PillButton} from '../../UI/PillButton';
import {Sheet} from '../Sheet';
import {styles} from './styles';

function AndroidPicker({
  part,
  initialDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {device} = usePlatform().services;

  // The library's component reopens its dialog on every render, which resets the parent's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: part,
      value: initialDate,
      is24Hour: device.uses24HourClock(),
      maximumDate: part === 'date' ? new Date() : undefined,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function IosPicker({
  title,
  part,
  initialDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        testID="dateTimePicker"
        mode={part}
        value={date}
        display="spinner"
        themeVariant="dark"
        textColor={colors.text}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
      <PillButton
        label="Done"
        variant="filled"
        onPress={() => onConfirm(date)}
      />
    </Sheet>
  );
}

export function PhoneDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidPicker {...props} />
  ) : (
    <IosPicker {...props} />
  );
}
