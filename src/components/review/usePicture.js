import { useState } from 'react';
import { removeImages } from '../../services/imageCache';
import { useStoredImage } from '../../stores/useStoredImage';

/** A stored picture with its pixel size. One that cannot be decoded has failed, and a retry fetches it anew. */
export function usePicture(image, size) {
  const { uri, status, retry } = useStoredImage(image);
  const [damagedName, setDamagedName] = useState(null);

  async function replaceDamaged() {
    await removeImages((name) => name === damagedName);
    retry();
    setDamagedName(null);
  }

  if (damagedName === image.name) return { ...size, hasFailed: true, retry: replaceDamaged };
  return {
    ...size,
    uri,
    hasFailed: !uri && status === 'failed',
    retry,
    onError: () => setDamagedName(image.name),
  };
}
