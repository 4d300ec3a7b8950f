import { useEffect, useEffectEvent, useRef } from 'react';
import { motion } from '../../constants/tokens';
import { discardPick, pickFromCamera, pickFromGallery, recoverPick } from '../../services/photoPicker';
import { preparePhoto } from '../../services/preparePhoto';
import { useConnection } from '../../stores/connection';
import { setPhoto } from '../../stores/draft';
import { useAction } from '../ui/useAction';

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function putInDraft(picking) {
  const file = await picking;
  await setPhoto(await preparePhoto(file).finally(() => discardPick(file)));
}

/** Takes photos into the draft. A refused one leaves the draft as it was. */
export function usePhotoIntake() {
  const { run, isBusy, error, clearError } = useAction((outcome) => outcome);
  const queue = useRef(Promise.resolve());

  async function takeIn(picking) {
    const outcome = putInDraft(picking);
    // A small photo is ready before a loader could do more than flash.
    await Promise.race([Promise.allSettled([outcome]), pause(motion.quick)]);
    await run(outcome);
  }

  // Nothing is busy while a picker is open, since some never answer.
  async function takeFrom(picker) {
    const picking = picker();
    const [{ value }] = await Promise.allSettled([picking]);
    if (value !== null) queue.current = queue.current.then(() => takeIn(picking));
  }

  const isInFront = useConnection((connection) => connection.isInFront);
  const recover = useEffectEvent(() => takeFrom(recoverPick));
  useEffect(() => {
    if (isInFront) recover();
  }, [isInFront]);

  return {
    openCamera: () => takeFrom(pickFromCamera),
    openGallery: () => takeFrom(pickFromGallery),
    isPreparing: isBusy,
    error,
    clearError,
  };
}
