import {checkFileSize, readTables} from 'domain/sheets/index';
import {useDatabase} from 'hooks/useDatabase';
import {useLatest} from 'hooks/useLatest';
import {useOneAtATime} from 'hooks/useOneAtATime';
import {useState} from 'react';
import {pickFile} from 'services/files';
import {importPreview, previewTable} from 'services/records/sheets';

/** The steps of an import. `progress` is a share while one runs, and otherwise null. */
export function useImport(onImported) {
  const db = useDatabase();
  const [file, setFile] = useState(null);
  const [preview, setPreview] = useState(null);
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  const run = useOneAtATime(async step => {
    setFailure(null);
    try {
      await step();
    } catch (error) {
      setFailure(error.message);
    }
    setProgress(null);
  });

  async function show(table, choices) {
    setProgress(0);
    setPreview(await previewTable(db, table, choices, setProgress));
  }

  async function open() {
    const picked = await pickFile();
    if (picked) {
      setPreview(null);
      setProgress(0);
      checkFileSize(picked.size);
      const tables = await readTables(await picked.read());
      setFile({name: picked.name, tables});
      await show(tables[0], {});
    }
  }

  async function save() {
    setProgress(0);
    await importPreview(db, preview, setProgress);
    onImported(preview.added.length);
  }

  return {
    file,
    preview,
    progress,
    failure,
    open: useLatest(() => run(open)),
    save: () => run(save),
    showTable: useLatest(table => run(() => show(table, {}))),
    choose: useLatest(choice =>
      run(() => show(preview.table, {...preview.choices, ...choice})),
    ),
  };
}
