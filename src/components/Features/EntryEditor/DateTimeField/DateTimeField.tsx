import {useState} from 'react';
import {View} from 'react-native';
import {usePlatform} from '../../../../context/PlatformContext';
import type {TimePart} from '../../../../domain/sleep/editTime';
import {useTimeFormatter} from '../../../../hooks/useTimeFormatter';
import {formatDate} from '../../../../utils/formatDate';
import {PillButton} from '../../../UI/PillButton';
import {SectionTitle} from '../../../UI/SectionTitle';
import {styles} from './styles';

type Props = {
  label: string;
  /** Null shows a single button that asks for the time. */
  instant: string | null;
  onPick: (part: TimePart, date: Date) => void;
};

export function DateTimeField({label, instant, onPick}: Props) {
  const {DateTimePicker} = usePlatform();
  const formatTime = useTimeFormatter();
  const [openPart, setOpenPart] = useState<TimePart | null>(null);

  const renderButton = (part: TimePart, text: string) => (
    <PillButton
      label={text}
      aria-label={`${label}, ${part}: ${text}`}
      onPress={() => setOpenPart(part)}
      style={styles.button}
    />
  );

  return (
    <View>
      <SectionTitle title={label} />
      <View style={styles.row}>
        {instant !== null && renderButton('date', formatDate(instant))}
        {renderButton(
          'time',
          instant === null ? 'Set the time' : formatTime(instant),
        )}
      </View>
      {openPart && (
        <DateTimePicker
          title={label}
          part={openPart}
          initialDate={new Date(instant ?? Date.now())}
          onConfirm={date => {
            setOpenPart(null);
            onPick(openPart, date);
          }}
          onCancel={() => setOpenPart(null)}
        />
      )}
    </View>
  );
}
