import { useEffect, useMemo, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks';
import { AppText } from '../display/AppText';
import { createSwipeController } from './createSwipeController';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 84;

/**
 * Reveals `actions` when its child is swiped left. The actions mount only during a swipe, so each
 * one also needs a button elsewhere.
 * @param props.itemId Closes the row when a recycled list cell shows another item.
 * @param {{ label: string, icon, tone?: string, onPress: () => void }[]} props.actions
 */
export function SwipeRow({ itemId, actions, style, children }) {
  const [isRevealed, setIsRevealed] = useState(false);
  const openWidth = actions.length * ACTION_WIDTH;
  const controller = useMemo(
    () => createSwipeController({ openWidth, onRevealChange: setIsRevealed }),
    [openWidth],
  );

  useEffect(() => controller.reset, [controller, itemId]);

  return (
    <View style={[styles.row, style]} {...controller.panHandlers}>
      <Animated.View style={{ transform: [{ translateX: controller.translateX }] }}>
        {children}
        {isRevealed && (
          <>
            <Pressable
              aria-hidden
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={controller.close}
            />
            <View style={[styles.actions, { width: openWidth }]}>
              {actions.map((action) => (
                <SwipeAction key={action.label} action={action} onClose={controller.close} />
              ))}
            </View>
          </>
        )}
      </Animated.View>
    </View>
  );
}

function SwipeAction({ action: { label, icon: Icon, tone = 'primary', onPress }, onClose }) {
  const { color, tint } = useTheme().tones[tone];
  function handlePress() {
    onClose();
    onPress();
  }
  return (
    <Touchable
      feedback="opacity"
      style={[styles.action, { backgroundColor: tint }]}
      onPress={handlePress}
    >
      <Icon size={20} color={color} />
      <AppText variant="captionStrong" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', touchAction: 'pan-y', userSelect: 'none' },
  actions: { position: 'absolute', top: 0, bottom: 0, left: '100%', flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
