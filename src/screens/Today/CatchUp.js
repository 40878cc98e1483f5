import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Text } from '../../components/controls/Text';
import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { useOpenSession } from '../../components/items/useOpenSession';
import { GUTTER, themedStyles } from '../../components/theme';

/** Offers a short way back in to a learner who has been away. */
export function CatchUp() {
  const { t } = useTranslation();
  const styles = useStyles();
  const openSession = useOpenSession();
  const itemIds = useRead('readCatchUpIds', useToday());

  return itemIds?.length ? (
    <View style={styles.offer}>
      <Text variant="caption" tone="muted" style={styles.words}>
        {t('today.catchUpDetail', { count: itemIds.length })}
      </Text>
      <Button label={t('today.catchUp')} onPress={() => openSession('review', itemIds)} />
    </View>
  ) : null;
}

const useStyles = themedStyles((colours) => ({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));
