// The system's camera and photo picker. Each gives a file, or null if the seller backs out.
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../utils/appError';

// With these the picker copies the file as it is, without decoding it.
const UNTOUCHED = { mediaTypes: ['images'], quality: 1, preferredAssetRepresentationMode: 'current' };

const cameraDenied = () =>
  new AppError('permission_denied', {
    message: 'Plinth needs the camera to photograph your product. Allow it in Settings, or use the gallery.',
  });

const fileOf = (outcome) => (outcome?.assets?.length ? new File(outcome.assets[0].uri) : null);

export async function pickFromCamera() {
  if (!(await requestCameraPermissionsAsync()).granted) throw cameraDenied();
  try {
    return fileOf(await launchCameraAsync(UNTOUCHED));
  } catch (cause) {
    // Before Android 10 the launch asks for storage too.
    if (cause.code === 'ERR_USER_REJECTED_PERMISSIONS') throw cameraDenied();
    throw new AppError('picker_failed', {
      message: 'The camera isn’t available. Choose a photo from the gallery.',
      cause,
    });
  }
}

/** Needs no permission: the system's picker hands over the one photo. */
export async function pickFromGallery() {
  try {
    return fileOf(await launchImageLibraryAsync(UNTOUCHED));
  } catch (cause) {
    throw new AppError('picker_failed', {
      message: 'The gallery couldn’t hand over this photo. If it’s in the cloud, check your connection.',
      cause,
    });
  }
}

/** The photo that was picked while Android had killed the app, if any. */
export const recoverPick = async () => fileOf(await getPendingResultAsync());

/** The picker's copy still holds the photo's location. */
export function discardPick(file) {
  if (file.exists) file.delete();
}
