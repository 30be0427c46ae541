import {checkFileSize, readTables} from 'domain/spreadsheets/index';
import {useDatabase} from 'hooks/useDatabase';
import {useLatest} from 'hooks/useLatest';
import {useOneAtATime} from 'hooks/useOneAtATime';
import throttle from 'lodash/throttle';
import {useRef, useState} from 'react';
import {pickFile} from 'services/files';
import {
  previewTable,
  saveImport,
} from 'services/records/spreadsheets/importing';

// Drawing the progress at every pause would slow the work itself.
const PROGRESS_EVERY_MS = 250;

/** The steps of an import. `progress` is a share while one runs, and otherwise null. */
export function useImport(onImported) {
  const db = useDatabase();
  const [file, setFile] = useState(null);
  const [choices, setChoices] = useState({});
  const [preview, setPreview] = useState(null);
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);
  // A choice made while a preview is worked out is not lost: that is worked out again.
  const wanted = useRef(null);

  const run = useOneAtATime(async step => {
    setFailure(null);
    try {
      await step();
    } catch (error) {
      setFailure(error.message);
    }
    setProgress(null);
  });

  function startProgress() {
    const report = throttle(setProgress, PROGRESS_EVERY_MS, {trailing: false});
    report(0);
    return report;
  }

  function requestPreview(table, chosen) {
    wanted.current = [table, chosen];
    setChoices(chosen);
  }

  async function refresh() {
    let shown;
    while (shown !== wanted.current) {
      shown = wanted.current;
      setPreview(await previewTable(db, ...shown, startProgress()));
    }
  }

  function show(table, chosen) {
    requestPreview(table, chosen);
    return run(refresh);
  }

  async function open() {
    const picked = await pickFile();
    if (picked) {
      setPreview(null);
      setProgress(0);
      checkFileSize(picked.size);
      const tables = await readTables(await picked.read());
      setFile({name: picked.name, tables});
      requestPreview(tables[0], {});
      await refresh();
    }
  }

  async function save() {
    onImported(
      await saveImport(db, preview, {
        fileName: file.name,
        onProgress: startProgress(),
      }),
    );
  }

  return {
    file,
    choices,
    preview,
    progress,
    failure,
    open: useLatest(() => run(open)),
    save: () => run(save),
    showTable: useLatest(table => show(table, {})),
    choose: useLatest(choice =>
      show(wanted.current[0], {...choices, ...choice}),
    ),
  };
}
