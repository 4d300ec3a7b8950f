import { CHECKLIST_WORDING } from '../../src/constants/reviewWording.js';
import { CHECKLIST_ITEMS } from '../../supabase/functions/_shared/catalog.js';

export const checklistBox = (phone, item) =>
  phone.page.getByRole('checkbox', { name: new RegExp(`^${CHECKLIST_WORDING[item].label}`) });

/** On Review. `except` is one of the catalog's CHECKLIST_ITEMS. */
export async function tickChecklist(phone, { except } = {}) {
  for (const item of CHECKLIST_ITEMS) if (item !== except) await checklistBox(phone, item).check();
}

export async function rejectResult(phone) {
  await phone.button('Reject').click();
  await phone.button('Reject result').click();
  await phone.heading('Reject this result?').waitFor({ state: 'hidden' });
}
