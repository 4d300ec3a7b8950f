// Where an export can go on a phone. Each target takes `{ bytes, fileName }`.
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { AppError } from '../utils/appError';

const ANDROID_11 = 30;

const folder = () => new Directory(Paths.cache, 'plinth-exports');

export function removeExportCopy() {
  if (folder().exists) folder().delete();
}

function writeCopy({ bytes, fileName }) {
  try {
    removeExportCopy();
    folder().create();
    const copy = new File(folder(), fileName);
    copy.write(bytes);
    return copy.uri;
  } catch (cause) {
    throw new AppError('storage_full', { cause });
  }
}

async function mayAddPhotos() {
  // Adding needs no permission there, and asking would ask for every photo.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
  const addOnly = true;
  return (await requestPermissionsAsync(addOnly, [])).granted;
}

async function save(file) {
  if (!(await mayAddPhotos())) {
    throw new AppError('permission_denied', {
      message:
        'Plinth isn’t allowed to add to your photos. Share the image instead, or allow it in Settings.',
    });
  }
  const uri = writeCopy(file);
  try {
    await Asset.create(uri);
  } catch (cause) {
    throw new AppError('save_failed', { message: 'The image couldn’t be added to your photos.', cause });
  } finally {
    removeExportCopy();
  }
}

// The copy stays, since Android answers before the other app has read it.
const share = async (file) => shareAsync(writeCopy(file), { mimeType: 'image/jpeg' });

export const EXPORT_TARGETS = { save, share };
