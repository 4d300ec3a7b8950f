import { useEffect, useEffectEvent, useState } from 'react';
import { findImage, loadImage } from '../services/imageCache';
import { useLink } from './connection';

/**
 * Loads a picture named by utils/storedImages. Gives `{ status, name, uri, watermarked, retry }`, where
 * `status` is 'loading', 'ready' or 'failed'. Unless it is 'ready', a `uri` is that of the stand-in.
 */
export function useStoredImage(image) {
  const link = useLink();
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const wanted = image?.name;

  const load = useEffectEvent(async (report) => {
    const file = await findImage(image);
    if (file) return report('ready', file);
    const standIn = image.standIn && (await findImage(image.standIn));
    if (link === 'offline') return report('failed', standIn);
    report('loading', standIn);
    await loadImage(image).then(
      (loaded) => report('ready', loaded),
      () => report('failed', standIn),
    );
  });

  useEffect(() => {
    if (!wanted) return;
    let isCurrent = true;
    const report = (status, file) => isCurrent && setOutcome({ wanted, status, file });
    load(report).catch(() => report('failed'));
    return () => {
      isCurrent = false;
    };
  }, [wanted, link, tries]);

  const { status, file } = outcome && outcome.wanted === wanted ? outcome : { status: 'loading' };
  return { status, ...file, retry: () => setTries(tries + 1) };
}
