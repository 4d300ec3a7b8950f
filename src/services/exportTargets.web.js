// Where an export can go in a browser. Each target takes `{ bytes, fileName }`.

let copyUrl;

export const removeExportCopy = () => URL.revokeObjectURL(copyUrl);

// The copy stays, since a browser may ask where to save before it reads it.
async function download({ bytes, fileName }) {
  removeExportCopy();
  copyUrl = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
  Object.assign(document.createElement('a'), { href: copyUrl, download: fileName }).click();
}

export const EXPORT_TARGETS = { download };
