import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Suspense, use, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// The phone default. The web default of 500 mounts more than two screens of rows.
const DRAW_DISTANCE = 250;

const PENDING_PROMISE = new Promise(() => {});

/**
 * A FlashList that is suspended while its screen is hidden, as `freezeOnBlur` does on phones. A
 * hidden DOM node measures zero, and a render in that state makes FlashList mount every item.
 * Unlike unmounting, suspending keeps the rows and the scroll offset.
 */
export function RecyclingList(listProps) {
  return (
    <Suspense>
      <FocusedList {...listProps} />
    </Suspense>
  );
}

function FocusedList(listProps) {
  if (!useIsFocused()) use(PENDING_PROMISE);
  return <FlashList drawDistance={DRAW_DISTANCE} CellRendererComponent={Cell} {...listProps} />;
}

/**
 * react-native-web calls `onLayout` from a timer, possibly after the cell was recycled or removed.
 * FlashList's stale handler then throws if its index is beyond the current `data`.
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
