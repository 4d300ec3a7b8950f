// What the device has saved of the next task.

export const savedDraft = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('plinth.draft'))?.state);

async function readAsDataUrl(name) {
  const settled = (request, event) =>
    new Promise((resolve) => (request[event] = () => resolve(request.result)));
  const database = await settled(indexedDB.open('plinth-images-v1'), 'onsuccess');
  const file = await settled(database.transaction('files').objectStore('files').get(name), 'onsuccess');
  const reader = new FileReader();
  reader.readAsDataURL(file);
  return settled(reader, 'onload');
}

/** Picks `buffer`, always under a .jpg name, and returns the JPEG that the app made of it. */
export async function prepareInApp(phone, buffer) {
  const earlierName = (await savedDraft(phone.page))?.photo?.name;
  await phone.pickPhoto({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  const newName = await phone.page.waitForFunction((earlier) => {
    const name = JSON.parse(localStorage.getItem('plinth.draft'))?.state.photo?.name;
    return name !== earlier && name;
  }, earlierName);
  const dataUrl = await phone.page.evaluate(readAsDataUrl, newName);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}
