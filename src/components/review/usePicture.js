import { useState } from 'react';
import { removeImages } from '../../services/imageCache';
import { useStoredImage } from '../../stores/useStoredImage';

/** A stored picture with its pixel size. One that cannot be decoded has failed, and a retry fetches it anew. */
export function usePicture(image, size) {
  const { name, uri, status, retry } = useStoredImage(image);
  const [damagedUri, setDamagedUri] = useState(null);
  if (damagedUri && damagedUri !== uri) setDamagedUri(null);

  const replace = () => removeImages((stored) => stored === name).then(retry);
  if (damagedUri) return { ...size, hasFailed: true, retry: replace };
  return { ...size, uri, hasFailed: !uri && status === 'failed', retry, onError: () => setDamagedUri(uri) };
}
