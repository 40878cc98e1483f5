import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { SubjectLabel } from '../../components/items/SubjectLabel';
import { GUTTER, themedStyles } from '../../components/theme';

/** @param {{ subject: import('../../notebook/lists/due').SubjectCount }} props */
export function SubjectHeading({ subject }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = t('today.counts', { due: subject.due, done: subject.done });
  return (
    <View
      accessible
      role="heading"
      aria-label={`${subject.name}, ${counts}`}
      style={styles.heading}
    >
      <SubjectLabel item={{ ...subject, subject: subject.name }} variant="label" tone="text" />
      <Text variant="caption" tone="muted">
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
