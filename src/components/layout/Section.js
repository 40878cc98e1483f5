import { View } from 'react-native';

import { Text } from '../controls/Text';
import { themedStyles } from '../theme';

/**
 * A titled part of a screen, under a rule.
 * @param {{ title: string, children: import('react').ReactNode }} props
 */
export function Section({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" tone="accent">
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  section: { gap: 8, paddingTop: 12, borderTopWidth: 1, borderColor: colours.rule },
}));
