import { useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../../theme/index.js';
import TouchTarget from '../buttons/TouchTarget.js';
import AppText from '../display/AppText.js';
import Icon from '../display/Icon.js';

const ACTION_WIDTH = 84;
const ACTIVATION_RANGE = [-12, 12];

/**
 * A swipe to the left reveals Delete. `renderRow(isOpen)` returns the row, which must ignore presses
 * while open. The caller supplies the non-gesture equivalent.
 */
export default function SwipeToDeleteRow({ name, onDelete, renderRow }) {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isOpen, setIsOpen] = useState(false);

  const { panGesture, snapRow } = useMemo(() => {
    const startOffset = isOpen ? -ACTION_WIDTH : 0;

    function snapRow(shouldOpen) {
      setIsOpen(shouldOpen);
      const toValue = shouldOpen ? -ACTION_WIDTH : 0;
      Animated.timing(translateX, { toValue, duration: 140, useNativeDriver: false }).start();
    }

    const panGesture = Gesture.Pan()
      .runOnJS(true)
      .withTestId(`swipe-${name}`)
      .activeOffsetX(ACTIVATION_RANGE)
      .failOffsetY(ACTIVATION_RANGE)
      .onUpdate(({ translationX }) => {
        translateX.setValue(Math.max(-ACTION_WIDTH, Math.min(0, startOffset + translationX)));
      })
      .onEnd(({ translationX }) => snapRow(startOffset + translationX < -ACTION_WIDTH / 2));
    return { panGesture, snapRow };
  }, [isOpen, name, translateX]);

  return (
    <View>
      <View aria-hidden={!isOpen} style={styles.actionLayer}>
        <TouchTarget
          label={`Delete ${name}`}
          disabled={!isOpen}
          onPress={onDelete}
          style={styles.action}
        >
          <Icon name="trash-outline" color={colors.inverseText} />
          <AppText variant="barDetail" color={colors.inverseText}>
            Delete
          </AppText>
        </TouchTarget>
      </View>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[styles.row, { transform: [{ translateX }] }]}>
          {renderRow(isOpen)}
          {isOpen && (
            <TouchTarget
              label="Hide Delete"
              onPress={() => snapRow(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.surface },
  // The 1-point inset keeps the red from showing through at the card's antialiased corners.
  actionLayer: { position: 'absolute', top: 1, right: 1, bottom: 1, width: ACTION_WIDTH - 1 },
  action: { flex: 1, alignItems: 'center', backgroundColor: colors.danger },
});
