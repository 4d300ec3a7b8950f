// The pictures that the web build keeps in IndexedDB.

async function inFolder({ action, name, keptBytes }) {
  const outcome = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await outcome(indexedDB.open('plinth-images-v1'));
  const folder = () => database.transaction('files', 'readwrite').objectStore('files');
  if (action === 'list') return outcome(folder().getAllKeys());
  if (action === 'remove') return outcome(folder().delete(name));
  const file = await outcome(folder().get(name));
  if (action === 'read') return new Uint8Array(await file.arrayBuffer());
  await outcome(folder().put(new File([file.slice(0, keptBytes)], name), name));
}

export const deviceFiles = (page) => page.evaluate(inFolder, { action: 'list' });
export const readDeviceFile = (page, name) => page.evaluate(inFolder, { action: 'read', name });
export const removeDeviceFile = (page, name) => page.evaluate(inFolder, { action: 'remove', name });
export const cutDeviceFile = (page, name, keptBytes) =>
  page.evaluate(inFolder, { action: 'cut', name, keptBytes });
