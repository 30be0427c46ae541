import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import Meter from 'common/Meter/Meter';
import Notice from 'common/Notice/Notice';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {Small} from 'common/Text/Text';
import strings from 'localization/strings';
import {memo} from 'react';
import {toast} from 'services/prompts';
import ColumnsCard from './ColumnsCard';
import {ProblemsCard, SummaryCard} from './Preview';
import Questions from './Questions';
import {useImport} from './useImport';

const words = strings.sheets;

function Footer({preview, progress, open, save}) {
  if (progress !== null) {
    const percent = Math.round(progress * 100);
    return (
      <>
        <Small>{words.working(percent)}</Small>
        <Meter
          share={progress}
          role="progressbar"
          aria-label={words.importTitle}
          aria-valuenow={percent}
        />
      </>
    );
  }
  const count = preview?.added.length;
  return count ? (
    <Button kind="filled" label={words.importCount(count)} onPress={save} />
  ) : (
    <Button
      kind={preview ? 'outlined' : 'filled'}
      icon="file-table-outline"
      label={words.chooseFile}
      onPress={open}
    />
  );
}

// Memoised, because progress redraws the screen many times a second.
const Findings = memo(function Findings(props) {
  const {preview, open} = props;
  return (
    <>
      <Questions {...props} />
      {preview.questions.length === 0 ? <SummaryCard {...preview} /> : null}
      <ProblemsCard problems={preview.problems} />
      <ColumnsCard {...props} />
      {preview.added.length > 0 ? (
        <Button kind="plain" label={words.chooseAnother} onPress={open} />
      ) : null}
    </>
  );
});

export default function Import({navigation}) {
  const steps = useImport(count => {
    toast(words.imported(count));
    navigation.popToTop();
  });
  const {file, preview, failure, open, choose, showTable} = steps;
  return (
    <Screen
      title={words.importTitle}
      subtitle={preview && file.name}
      footer={
        <>
          {failure ? (
            <Notice tone="fail" title={words.notImported} text={failure} />
          ) : null}
          <Footer {...steps} />
        </>
      }>
      <Scroller>
        {preview ? (
          <Findings
            file={file}
            preview={preview}
            open={open}
            choose={choose}
            showTable={showTable}
          />
        ) : (
          <EmptyState icon="file-table-outline" {...words.intro} />
        )}
      </Scroller>
    </Screen>
  );
}
