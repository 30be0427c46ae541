import {printed} from 'domain/index';
import {zipSync} from 'fflate';
import {saveFile} from './files';

/** Downloads a PDF, or several in one archive, since a browser blocks a run of downloads. */
export function sharePdfs(files) {
  if (files.length === 1) {
    const [{name, bytes}] = files;
    return saveFile({name, type: 'application/pdf', text: bytes});
  }
  const entries = files.map(({name, bytes}) => [name, bytes]);
  return saveFile({
    name: printed.archiveName,
    type: 'application/zip',
    text: zipSync(Object.fromEntries(entries), {level: 0}),
  });
}
