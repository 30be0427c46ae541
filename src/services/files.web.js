export const pickFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.csv,.tsv,.txt,.xlsx',
      oncancel: () => resolve(null),
      onchange() {
        const [file] = input.files;
        const read = async () => new Uint8Array(await file.arrayBuffer());
        resolve({name: file.name, size: file.size, read});
      },
    });
    input.click();
  });

const DOWNLOAD_MS = 60_000;

/** Hands the browser a file to download, whose `content` is text or bytes. */
export function download({name, type, content}) {
  const href = URL.createObjectURL(new Blob([content], {type}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

export const saveFile = async ({text, ...file}) =>
  download({...file, content: text});
