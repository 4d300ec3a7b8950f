import { removeExportCopy } from '../services/exportTargets';
import { removeImages } from '../services/imageCache';
import { useAccount } from './account';
import { useHistory } from './history';
import { resetSavedStores } from './savedStore';

/** Drops every row and picture that the device holds of an account. */
export async function clearDevice() {
  useHistory.setState(useHistory.getInitialState());
  await removeImages(() => true);
  removeExportCopy();
  // If this is cut off, the saved account id makes the next launch finish it.
  await resetSavedStores({ last: useAccount });
}
