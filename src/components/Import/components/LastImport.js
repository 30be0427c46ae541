import Button from 'common/Button/Button';
import {FactCard} from 'common/Card/Card';
import {formatDay} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {useState} from 'react';
import {confirm, toast} from 'services/prompts';
import {readLastImport} from 'services/records/spreadsheets/importLog';
import {undoImport} from 'services/records/spreadsheets/undoImport';

const {lastImport: names, undo: words} = strings.spreadsheets;

/** The last import that was made on this phone, and the way to undo it. */
export default function LastImport() {
  const {data: last} = useRead(readLastImport);
  const write = useWrite();
  const [busy, setBusy] = useState(false);
  if (!last) {
    return null;
  }
  async function undo() {
    if (await confirm(words.question)) {
      setBusy(true);
      await write(async db => toast(words.done(await undoImport(db, last.id))));
      setBusy(false);
    }
  }
  const count = number => (number ? strings.count(number) : null);
  return (
    <FactCard
      title={names.title}
      rows={[
        {label: names.file, value: last.fileName},
        {label: names.date, value: formatDay(last.importedOn)},
        {label: names.added, value: count(last.added)},
        {label: names.filled, value: count(last.filled)},
      ]}>
      <Button
        icon="undo"
        label={busy ? words.busy : words.button}
        disabled={busy}
        onPress={undo}
      />
    </FactCard>
  );
}
