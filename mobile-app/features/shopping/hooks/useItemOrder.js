import { useEffect, useRef, useState } from 'react';

import { useStableCallback } from '../../../hooks';

const REORDER_DELAY_MS = 1200;

/**
 * Sorts checked `items` last. From `lockOrder` until REORDER_DELAY_MS after `unlockOrder`, every row
 * keeps its index and new rows go to the end, so that the next tap hits the row that it aimed at.
 */
export function useItemOrder(items) {
  const [lockedIndexes, setLockedIndexes] = useState(null);
  const timerRef = useRef();
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const getRank = (item) =>
    lockedIndexes ? (lockedIndexes.get(item.id) ?? lockedIndexes.size) : Number(item.checked);
  const orderedItems = [...items].sort((left, right) => getRank(left) - getRank(right));

  const lockOrder = useStableCallback(() => {
    clearTimeout(timerRef.current);
    setLockedIndexes(
      (indexes) => indexes ?? new Map(orderedItems.map(({ id }, index) => [id, index])),
    );
  });
  const unlockOrder = useStableCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setLockedIndexes(null), REORDER_DELAY_MS);
  });
  return { orderedItems, lockOrder, unlockOrder };
}
