import { swipe } from './fingers.js';

export const historyRows = (phone) => phone.page.getByTestId('history-row');

export async function swipeRow(phone, row = historyRows(phone).first()) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const at = (share) => ({ x: x + width * share, y: y + height / 2 });
  await swipe(phone.page, at(0.8), at(0.3));
}

/** On History: swipes a row, the first unless one is given, and confirms. */
export async function swipeToDelete(phone, row) {
  await swipeRow(phone, row);
  await phone.button('Delete').click();
  await phone.heading('Delete this task?').waitFor({ state: 'hidden' });
}
