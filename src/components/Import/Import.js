import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import Banner from 'common/Banner/Banner';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {Small} from 'common/Text/Text';
import strings from 'localization/strings';
import {toast} from 'services/prompts';
import LastImport from './components/LastImport';
import Preview from './components/Preview';
import {useImport} from './hooks/useImport';

const words = strings.spreadsheets;

const countChanges = ({records, filled}) => [
  records.device.length,
  filled.length,
];

const canSave = preview => preview && countChanges(preview).some(Boolean);

function Footer({preview, progress, open, save}) {
  if (progress !== null) {
    const percent = Math.round(progress * 100);
    return (
      <>
        <Small>{words.working(percent)}</Small>
        <ProgressBar
          share={progress}
          role="progressbar"
          aria-label={words.importTitle}
          aria-valuenow={percent}
        />
      </>
    );
  }
  return canSave(preview) ? (
    <Button
      kind="filled"
      label={words.save(...countChanges(preview))}
      onPress={save}
    />
  ) : (
    <Button
      kind={preview ? 'quiet' : 'filled'}
      icon="file-table-outline"
      label={preview ? words.chooseAnother : words.chooseFile}
      onPress={open}
    />
  );
}

export default function Import({navigation}) {
  const steps = useImport(saved => {
    toast(words.saved(...countChanges(saved)));
    navigation.popToTop();
  });
  const {file, choices, preview, progress, failure, open, choose, showTable} =
    steps;
  return (
    <Screen
      title={words.importTitle}
      subtitle={preview && file.name}
      footer={
        <>
          {failure ? (
            <Banner tone="fail" title={words.notImported} text={failure} />
          ) : null}
          <Footer {...steps} />
        </>
      }>
      <Scroller>
        {preview ? (
          <Preview
            file={file}
            preview={preview}
            choices={choices}
            choose={choose}
            showTable={showTable}
          />
        ) : (
          <EmptyState icon="file-table-outline" {...words.intro} />
        )}
        {canSave(preview) ? (
          <Button kind="small" label={words.chooseAnother} onPress={open} />
        ) : null}
        {!preview && progress === null ? <LastImport /> : null}
      </Scroller>
    </Screen>
  );
}
