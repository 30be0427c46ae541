import {printed} from 'domain/index';
import {zipSync} from 'fflate';
import {download} from './files';

/** Downloads a PDF, or several in one archive, since a browser blocks a run of downloads. */
export function sharePdfs(files) {
  if (files.length === 1) {
    const [{name, bytes}] = files;
    return download({name, type: 'application/pdf', content: bytes});
  }
  const entries = files.map(({name, bytes}) => [name, bytes]);
  return download({
    name: printed.archiveName,
    type: 'application/zip',
    content: zipSync(Object.fromEntries(entries), {level: 0}),
  });
}
