import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {useState} from 'react';
import {Sheet} from '../../src/components/Modals/Sheet';
import {PillButton} from '../../src/components/UI/PillButton';
import type {DateTimePickerProps} from '../../src/types/dateTimePicker';

const INPUT_PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
const INPUT_STYLE = {
  alignSelf: 'center',
  background: 'none',
  border: 0,
  color: '#E9E4DA',
  font: '28px Figtree-Medium',
  padding: 24,
};

export function BrowserDateTimePicker({
  title,
  part,
  initialDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [text, setText] = useState(format(initialDate, INPUT_PATTERNS[part]));
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={part}
        aria-label={title}
        value={text}
        onChange={event => setText(event.target.value)}
        style={INPUT_STYLE}
      />
      <PillButton
        label="Done"
        variant="filled"
        disabled={!text}
        onPress={() =>
          onConfirm(parse(text, INPUT_PATTERNS[part], initialDate))
        }
      />
    </Sheet>
  );
}
