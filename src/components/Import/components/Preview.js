import {memo} from 'react';
import ColumnsCard from './ColumnsCard';
import {NoDueDates, UnusedColumns} from './Gaps';
import {Conventions, MissingColumns, SheetCard} from './Questions';
import RowsCard from './RowsCard';
import SamplesCard from './SamplesCard';
import SummaryCard from './SummaryCard';
import WordsCard from './WordsCard';

// Memoised, because progress redraws the screen many times a second.
export default memo(function Preview(props) {
  const {preview} = props;
  const isSettled = preview.questions.length === 0;
  return (
    <>
      <SheetCard {...props} />
      <MissingColumns {...props} />
      <WordsCard {...props} />
      <NoDueDates {...props} />
      {isSettled ? <UnusedColumns {...props} /> : null}
      <RowsCard kind="problems" preview={preview} />
      {isSettled ? <SummaryCard {...preview} /> : null}
      <Conventions {...props} />
      <RowsCard kind="warnings" preview={preview} />
      <RowsCard kind="sharedSerials" preview={preview} />
      <SamplesCard devices={preview.devices} />
      <ColumnsCard {...props} />
    </>
  );
});
