import type {DateOrder} from '../../../domain/sleep/importSleepCsv';
import {AppText} from '../../UI/AppText';
import {PillButton} from '../../UI/PillButton';
import {Sheet} from '../Sheet';

type Props = {
  sampleDate: string;
  onChoose: (dateOrder: DateOrder) => void;
  onCancel: () => void;
};

export function DateOrderSheet({sampleDate, onChoose, onCancel}: Props) {
  return (
    <Sheet title="Day or month?" onClose={onCancel}>
      <AppText isCentered>
        This file has dates like {sampleDate}. Which number comes first?
      </AppText>
      <PillButton label="Day first" onPress={() => onChoose('dayFirst')} />
      <PillButton label="Month first" onPress={() => onChoose('monthFirst')} />
    </Sheet>
  );
}
