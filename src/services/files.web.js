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

export async function saveFile({name, type, text}) {
  const href = URL.createObjectURL(new Blob([text], {type}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}
