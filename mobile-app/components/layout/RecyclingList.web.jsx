import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// The phone default. The web default of 500 mounts more than two screens of rows.
const DRAW_DISTANCE = 250;

export function RecyclingList(listProps) {
  return <FlashList drawDistance={DRAW_DISTANCE} CellRendererComponent={Cell} {...listProps} />;
}

/**
 * Calls only the latest `onLayout`, and none after unmounting. react-native-web emits layout events
 * from a timer, and a late one makes FlashList throw for an index beyond `data`.
 */
function Cell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return <View onLayout={(event) => onLayoutRef.current?.(event)} {...viewProps} />;
}
