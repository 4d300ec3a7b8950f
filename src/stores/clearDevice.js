import { removeExportCopy } from '../services/exportTargets';
import { removeImages } from '../services/imageCache';
import { useHistory } from './history';
import { resetSavedStores } from './savedStore';

/** Drops every row and picture that the device holds of an account. */
export async function clearDevice() {
  useHistory.setState(useHistory.getInitialState());
  // The files go first: if this is cut off, the saved account id makes the next launch finish it.
  await removeImages(() => true);
  removeExportCopy();
  await resetSavedStores();
}
