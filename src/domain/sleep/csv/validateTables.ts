import {isRepeatedColumn, NO_COLUMN} from './columns';
import {isBareNumber} from './durations';
import type {ImportError} from './importResult';
import {getCell} from './rows';
import type {TableRow} from './tables';

/** Returns the reason why the file's first sleep table cannot be read, or null. */
export function validateTables(rows: readonly TableRow[]): ImportError | null {
  const table = rows.find(row => !row.table.otherActivityHeading)?.table;
  if (!table) {
    const heading = rows[0]?.table.otherActivityHeading;
    return heading ? {code: 'notSleepLog', heading} : {code: 'emptyFile'};
  }

  const {header, columns, durationUnit} = table;
  if (isRepeatedColumn(header.cells, columns.start)) {
    const columnName = getCell(header, columns.start);
    return {code: 'duplicateColumn', columnName};
  }

  if (columns.end === NO_COLUMN && !durationUnit) {
    const durationRow = rows.find(
      row => row.table === table && getCell(row, columns.duration) !== '',
    );
    if (durationRow && isBareNumber(getCell(durationRow, columns.duration))) {
      const columnName = getCell(header, columns.duration);
      return {code: 'unknownDurationUnit', columnName};
    }
  }
  return null;
}
