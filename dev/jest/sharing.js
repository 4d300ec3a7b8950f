// expo-sharing. `sharedFiles` holds the expo-file-system files that another app may still be reading.
import { File } from 'expo-file-system';

export const sharedFiles = [];

export const shareAsync = jest.fn(async (uri) => void sharedFiles.push(new File(uri)));
