import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Text } from '../../components/controls/Text';
import { RowImage } from '../../components/items/RowImage';
import { describeSubject, Swatch } from '../../components/items/SubjectLabel';
import { GUTTER, themedStyles } from '../../components/theme';

/**
 * @param {object} props
 * @param {import('../../notebook/deleting/recentlyDeleted').DeletedRow} props.row
 * @param {() => void} props.onRestore
 * @param {() => void} props.onDelete
 */
export function DeletedRow({ row, onRestore, onDelete }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const question = row.questionText.replace(/\s+/g, ' ');
  const topic = describeSubject(row);

  return (
    <View
      role="group"
      aria-label={`${question || t('row.photoQuestion')}, ${topic}`}
      style={styles.row}
    >
      {row.thumbnail && <RowImage {...row.thumbnail} />}
      {question ? <Text numberOfLines={row.thumbnail ? 1 : 3}>{question}</Text> : null}
      <View style={styles.caption}>
        <Swatch colour={row.colour} size={9} />
        <Text variant="caption" tone="muted" numberOfLines={1} style={styles.topic}>
          {topic}
        </Text>
        <Text variant="caption" tone="muted">
          {row.daysLeft > 0 ? t('deleted.daysLeft', { count: row.daysLeft }) : t('deleted.lastDay')}
        </Text>
      </View>
      {row.isReplaced && (
        <Text variant="caption" tone="muted">
          {t('deleted.replaced')}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button look="quiet" icon="restore" label={t('deleted.restore')} onPress={onRestore} />
        <Button look="quiet" icon="trash-can-outline" label={t('deleted.now')} onPress={onDelete} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    gap: 4,
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  topic: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -12,
  },
}));
