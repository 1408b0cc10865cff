import { Animated, PanResponder } from 'react-native';

const ACTIVATION_DISTANCE = 12;
const PROJECTION_MS = 120;
const SETTLE_MS = 160;

let openController = null;

/**
 * The gesture state of one SwipeRow. It uses the responder system because a gesture-handler
 * Swipeable registers native handlers and worklets for every mounted row.
 * @param {{ openWidth: number, onRevealChange: (isRevealed: boolean) => void }} options
 */
export function createSwipeController({ openWidth, onRevealChange }) {
  const translateX = new Animated.Value(0);
  let restingOffset = 0;

  function settleAt(offset) {
    restingOffset = offset;
    // Android hit-tests the revealed buttons against the JavaScript transform.
    const config = { toValue: offset, duration: SETTLE_MS, useNativeDriver: false };
    Animated.timing(translateX, config).start(({ finished }) => {
      if (finished && offset === 0) onRevealChange(false);
    });
  }

  function handleRelease(_event, { dx, vx }) {
    const projectedOffset = restingOffset + dx + vx * PROJECTION_MS;
    settleAt(projectedOffset < -openWidth / 2 ? -openWidth : 0);
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
      openWidth > 0 &&
      (dx < 0 || restingOffset < 0) &&
      Math.abs(dx) > Math.max(ACTIVATION_DISTANCE, 2 * Math.abs(dy)),
    onPanResponderGrant() {
      if (openController !== controller) openController?.close();
      openController = controller;
      onRevealChange(true);
    },
    onPanResponderMove: (_event, { dx }) =>
      translateX.setValue(Math.max(-openWidth, Math.min(0, restingOffset + dx))),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: handleRelease,
    onPanResponderTerminate: handleRelease,
  });

  const controller = {
    translateX,
    panHandlers,
    close: () => settleAt(0),
    reset() {
      if (openController !== controller) return;
      openController = null;
      restingOffset = 0;
      translateX.setValue(0);
      onRevealChange(false);
    },
  };
  return controller;
}
