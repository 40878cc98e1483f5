import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** @import { GestureResponderEvent } from 'react-native' */
/** @typedef {{ x: number, y: number, liftsInMs: number | null }} Shield */

// The touches of a double tap are up to 300 ms apart, and land within a fingertip of each other.
export const DOUBLE_TAP_MS = 350;
const REACH = 28;
// A browser sends its click a moment after the finger lifts.
const AFTER_TOUCH_MS = 60;

const RaiseContext = createContext(/** @type {(shield: Shield) => void} */ (() => {}));

/**
 * The app's one rule for double taps: after a tap, the spot under the finger takes no touch for a
 * moment, whatever has come to lie there. Everything else answers at once.
 * @param {{ children: import('react').ReactNode }} props Fills the window.
 */
export function DoubleTapShield({ children }) {
  const [shield, setShield] = useState(/** @type {Shield | null} */ (null));

  useEffect(() => {
    if (shield?.liftsInMs) {
      const timer = setTimeout(() => setShield(null), shield.liftsInMs);
      return () => clearTimeout(timer);
    }
  }, [shield]);

  /** @param {number | null} liftsInMs */
  const liftIn = (liftsInMs) => setShield((current) => current && { ...current, liftsInMs });

  return (
    <>
      <RaiseContext value={setShield}>{children}</RaiseContext>
      {shield && (
        <View style={styles.window}>
          <View
            testID="shield"
            style={[styles.shield, { left: shield.x - REACH, top: shield.y - REACH }]}
            onStartShouldSetResponder={() => true}
            onResponderGrant={() => liftIn(null)}
            onResponderRelease={() => liftIn(AFTER_TOUCH_MS)}
            onResponderTerminate={() => liftIn(AFTER_TOUCH_MS)}
          />
        </View>
      )}
    </>
  );
}

/**
 * Wraps a control's `onPress` so that it raises the shield.
 * @param {() => unknown} onPress
 * @returns {(event?: GestureResponderEvent) => void}
 */
export function useShieldedPress(onPress) {
  const raise = use(RaiseContext);
  return (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A key press has no place.
    if (x && y) {
      raise({ x, y, liftsInMs: DOUBLE_TAP_MS });
    }
    onPress();
  };
}

const styles = StyleSheet.create({
  window: { ...StyleSheet.absoluteFill, direction: 'ltr', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
