import {FlatList, View} from 'react-native';
import type {ImportSuccess} from '../../../../domain/sleep/importSleepCsv';
import {useTimeFormatter} from '../../../../hooks/useTimeFormatter';
import {formatCount} from '../../../../utils/formatCount';
import {formatDate} from '../../../../utils/formatDate';
import {formatSkipReason} from '../../../../utils/formatImportResult';
import {AppText} from '../../../UI/AppText';
import {ListRow} from '../../../UI/ListRow';
import {SectionTitle} from '../../../UI/SectionTitle';
import {styles} from './styles';

type Props = {result: ImportSuccess};

export function ImportSummary({
  result: {intervals, skippedRows, ignoredRowCount},
}: Props) {
  const formatTime = useTimeFormatter();
  const first = intervals.at(0);
  const last = intervals.at(-1);

  const header = (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="row" isCentered>
          {intervals.length === 0
            ? 'Nothing new to add'
            : `${formatCount(intervals.length, 'entry', 'entries')} will be added`}
        </AppText>
        {first && last && (
          <AppText color="mutedText" isCentered>
            {formatDate(first.startAt)} – {formatDate(last.startAt)}
          </AppText>
        )}
        <AppText variant="caption" color="mutedText" isCentered>
          Your existing entries stay as they are.
          {ignoredRowCount > 0 &&
            ` Other activities are left out (${formatCount(ignoredRowCount, 'row', 'rows')}).`}
        </AppText>
      </View>
      {skippedRows.length > 0 && (
        <SectionTitle
          title={`${formatCount(skippedRows.length, 'row', 'rows')} skipped`}
        />
      )}
    </>
  );

  return (
    <FlatList
      data={skippedRows}
      keyExtractor={row => String(row.lineNumber)}
      ListHeaderComponent={header}
      renderItem={({item}) => (
        <ListRow
          title={`Line ${item.lineNumber}`}
          subtitle={formatSkipReason(item.reason, formatTime)}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}
