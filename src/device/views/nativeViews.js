/** The native views and gestures that the interface is built from. Each has a browser version. */

export { default as Glyph } from '@react-native-vector-icons/material-design-icons/static';
export { default as GLYPH_CODES } from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
export { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
export {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
export { default as Svg, Path, Rect } from 'react-native-svg';
