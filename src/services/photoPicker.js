import { launchImageLibraryAsync } from 'expo-image-picker';

export async function pickPhoto() {
  const { uri, width, height } = (await launchImageLibraryAsync()).assets[0];
  return { bytes: new Uint8Array(await (await fetch(uri)).arrayBuffer()), width, height };
}
