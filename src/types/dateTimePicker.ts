import type {TimePart} from '../domain/sleep/editTime';

/** The picker is open while it is mounted. It calls one of the two callbacks once. */
export type DateTimePickerProps = {
  title: string;
  part: TimePart;
  initialDate: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
};
