import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Suspense, use, useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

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
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      CellRendererComponent={Cell}
      renderScrollComponent={Scroller}
      {...listProps}
    />
  );
}

function Cell({ index, onLayout, ...viewProps }) {
  return <View onLayout={useMountedHandler(onLayout)} {...viewProps} />;
}

function Scroller({ onScroll, ...scrollViewProps }) {
  return (
    <ScrollView
      scrollEventThrottle={1}
      onScroll={useMountedHandler(onScroll)}
      {...scrollViewProps}
    />
  );
}

/**
 * Calls the latest `handler`, and none while suspended or after unmounting. react-native-web emits
 * layout and trailing scroll events from timers. A late layout event makes FlashList throw for an
 * index beyond `data`, and a late scroll event reports offset 0, which leaves the list blank.
 */
function useMountedHandler(handler) {
  const handlerRef = useRef(null);
  useLayoutEffect(() => {
    handlerRef.current = handler;
    return () => {
      handlerRef.current = null;
    };
  }, [handler]);
  return (event) => handlerRef.current?.(event);
}
