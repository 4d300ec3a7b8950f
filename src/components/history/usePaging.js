import { useEffect, useState } from 'react';
import { useLink } from '../../stores/connection';
import { loadMoreHistory, useHistory } from '../../stores/history';

const ROWS_AHEAD = 10;

/**
 * Loads older tasks while the last rows are in view, and gives the list's `onViewableItemsChanged`.
 * `onEndReached` would not do: it fires once, perhaps during another load or while offline.
 */
export function usePaging(rowCount) {
  // How long the list was when its end came near, or 0 away from the end.
  const [lengthAtEnd, setLengthAtEnd] = useState(0);
  const isConnected = useLink() === 'ready';
  const canLoad = useHistory(({ status, hasMore }) => status === 'ready' && hasMore);
  const shouldLoad = lengthAtEnd >= rowCount && isConnected && canLoad;

  useEffect(() => {
    if (shouldLoad) loadMoreHistory();
  }, [shouldLoad]);

  return ({ viewableItems }) =>
    setLengthAtEnd(viewableItems.some(({ index }) => index >= rowCount - ROWS_AHEAD) ? rowCount : 0);
}
