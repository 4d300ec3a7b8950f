import { useMemo, useState } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../utils/viewerGeometry';

const MIDDLE = 0.5;

/** The slider's position, as the share of the pane that shows the photo. React hears only where it rests. */
export function useDivider() {
  const share = useSharedValue(MIDDLE);
  const isPeeking = useSharedValue(false);
  const shownShare = useDerivedValue(() => (isPeeking.get() ? 1 : share.get()));
  const [restingShare, setRestingShare] = useState(MIDDLE);

  const moves = useMemo(
    () => ({
      current: () => {
        'worklet';
        return share.get();
      },
      jumpTo: (wanted) => {
        'worklet';
        share.set(clamp(wanted, 0, 1));
      },
      peek: (isOn) => {
        'worklet';
        isPeeking.set(isOn);
      },
      rest: () => {
        'worklet';
        scheduleOnRN(setRestingShare, share.get());
      },
    }),
    [share, isPeeking],
  );

  function stepBy(change) {
    const stepped = clamp(restingShare + change, 0, 1);
    share.set(stepped);
    setRestingShare(stepped);
  }

  return { shownShare, moves, stepBy, restingShare };
}
