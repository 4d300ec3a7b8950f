// The browser's file chooser. expo-image-picker judges a file by its name there, and so refuses
// HEIC on systems that do not know the ending.

function chooseFile(attributes) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  Object.entries(attributes).forEach(([name, value]) => input.setAttribute(name, value));
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files[0] ?? null);
    input.click();
  }).finally(() => input.remove());
}

export const pickFromCamera = () => chooseFile({ accept: 'image/*', capture: 'environment' });
export const pickFromGallery = () => chooseFile({ accept: 'image/jpeg,image/png,.heic,.heif' });

// A browser keeps no pick across a reload, and makes no copy of one.
export const recoverPick = async () => null;
export function discardPick() {}
