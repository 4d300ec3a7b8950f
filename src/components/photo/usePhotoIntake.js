import { useEffect, useEffectEvent, useRef } from 'react';
import { discardPick, pickFromCamera, pickFromGallery, recoverPick } from '../../services/photoPicker';
import { preparePhoto } from '../../services/preparePhoto';
import { useConnection } from '../../stores/connection';
import { setPhoto } from '../../stores/draft';
import { useAction } from '../ui/useAction';

async function putInDraft(picking) {
  const file = await picking;
  await setPhoto(await preparePhoto(file).finally(() => discardPick(file)));
}

/** Takes photos into the draft. A refused one leaves the draft as it was. */
export function usePhotoIntake() {
  const { run, isBusy, error, clearError } = useAction(putInDraft);
  const queue = useRef(Promise.resolve());

  // Nothing is busy while a picker is open, since some never answer.
  async function takeFrom(picker) {
    const picking = picker();
    const [{ value }] = await Promise.allSettled([picking]);
    if (value !== null) queue.current = queue.current.then(() => run(picking));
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
