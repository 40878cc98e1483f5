import { StyleSheet } from 'react-native';

import { Bar } from './Bar';
import { useColours } from '../theme';

/**
 * By default it fills the rest of its row.
 * @param {{ label: string, percent: number, style?: import('react-native').ViewStyle }} props
 */
export function ProgressBar({ label, percent, style = styles.inRow }) {
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      share={percent / 100}
      style={[{ backgroundColor: useColours().rule }, style]}
    />
  );
}

const styles = StyleSheet.create({ inRow: { flex: 1 } });
