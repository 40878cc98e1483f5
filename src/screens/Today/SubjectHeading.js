import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { SubjectLabel } from '../../components/items/SubjectLabel';
import { GUTTER, themedStyles } from '../../components/theme';

/** @param {{ due: number, done: number }} counts */
export const describeCounts = ({ due, done }) =>
  `${due.toLocaleString('en')} due · ${done.toLocaleString('en')} done`;

/** @param {{ subject: import('../../notebook/lists/due').SubjectCount }} props */
export function SubjectHeading({ subject }) {
  const styles = useStyles();
  const counts = describeCounts(subject);
  return (
    <View
      accessible
      role="heading"
      aria-label={`${subject.name}, ${counts}`}
      style={styles.heading}
    >
      <SubjectLabel item={{ ...subject, subject: subject.name }} variant="label" tone="ink" />
      <Text variant="caption" tone="pencil">
        {counts}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.tint,
  },
}));
