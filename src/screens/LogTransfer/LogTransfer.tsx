import {ExportRow} from '../../components/Features/LogTransfer/ExportRow';
import {ImportSummary} from '../../components/Features/LogTransfer/ImportSummary';
import {EraseLogRow} from '../../components/Features/Settings/EraseLogRow';
import {StorageNotice} from '../../components/Features/Storage/StorageNotice';
import {Screen} from '../../components/layout/Screen';
import {DateOrderSheet} from '../../components/Modals/DateOrderSheet';
import {AppText} from '../../components/UI/AppText';
import {ListRow} from '../../components/UI/ListRow';
import {Notice} from '../../components/UI/Notice';
import {PillButton} from '../../components/UI/PillButton';
import {ProgressBar} from '../../components/UI/ProgressBar';
import {useLogImport} from '../../hooks/useLogImport';
import {useAppSelector} from '../../redux/hooks';
import {selectHasAccess} from '../../redux/selectors/app';
import {styles} from './styles';

const PROGRESS_LABELS = {
  reading: 'Reading the file…',
  adding: 'Adding the entries…',
};

export function LogTransfer() {
  const hasAccess = useAppSelector(selectHasAccess);
  const {state, progressPercent, startImport, cancelImport} = useLogImport();

  if (state.step === 'reading' || state.step === 'adding') {
    return (
      <Screen title="Import">
        <ProgressBar
          label={PROGRESS_LABELS[state.step]}
          percent={progressPercent}
        />
      </Screen>
    );
  }

  if (state.step === 'preview') {
    return (
      <Screen
        title="Import"
        isScrollable={false}
        footer={
          <>
            {state.preview.intervals.length > 0 && (
              <PillButton
                label="Add to my log"
                variant="filled"
                onPress={state.confirmImport}
              />
            )}
            <PillButton label="Cancel" onPress={cancelImport} />
          </>
        }>
        <ImportSummary result={state.preview} />
      </Screen>
    );
  }

  return (
    <Screen
      title="Your log"
      footer={
        state.step === 'idle' &&
        state.errorMessage && <Notice isError message={state.errorMessage} />
      }>
      <StorageNotice />
      <AppText color="mutedText" style={styles.intro}>
        The sleep log is only on this phone, with no cloud copy. An exported
        file goes only where you put it.
      </AppText>
      <ExportRow />
      {hasAccess ? (
        <ListRow
          title="Import a CSV file"
          subtitle="From Lullbeat or another tracker. You’ll see what it adds first."
          hasChevron
          onPress={startImport}
        />
      ) : (
        <EraseLogRow />
      )}
      {state.step === 'dateOrder' && (
        <DateOrderSheet
          sampleDate={state.sampleDate}
          onChoose={state.chooseOrder}
          onCancel={cancelImport}
        />
      )}
    </Screen>
  );
}
