import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LostImages } from './LostImages';
import { Icon } from '../../components/controls/Icon';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Text } from '../../components/controls/Text';
import { describeTotals } from '../../components/language/amounts';
import { formatTime } from '../../components/language/dates';
import { Sheet } from '../../components/sheets/Sheet';
import { GUTTER } from '../../components/theme';

const CHANGES = /** @type {const} */ ([
  { name: 'added', icon: 'plus' },
  { name: 'changedBySender', icon: 'content-copy' },
  { name: 'updated', icon: 'update' },
  { name: 'deleted', icon: 'trash-can-outline' },
  { name: 'replaced', icon: 'history' },
  { name: 'repaired', icon: 'image-refresh-outline' },
  { name: 'renames', icon: 'tag-outline' },
  { name: 'papers', icon: 'file-document-outline' },
  { name: 'deletedPapers', icon: 'file-document-remove-outline' },
  { name: 'alreadyHere', icon: 'check' },
]);

/**
 * What is in an archive, and what importing it will change.
 * @param {object} props
 * @param {import('./useImportSteps').Preview} props.preview
 * @param {(bringsBack: boolean) => void} props.onStart
 * @param {() => void} props.onClose
 */
export function ImportPreview({ preview: { archive, plan }, onStart, onClose }) {
  const { t } = useTranslation();
  const [bringsBack, setBringsBack] = useState(false);
  const { isBackup, exportedAt, subjects, ...totals } = archive.contents;
  const { counts } = plan;

  return (
    <Sheet
      title={t('import.title')}
      detail={t(isBackup ? 'import.backupOf' : 'import.sharedOn', {
        time: formatTime(t, exportedAt),
      })}
      action={{ label: t('import.start'), onPress: () => onStart(bringsBack) }}
      onClose={onClose}
    >
      <Text variant="heading">{describeTotals(t, totals)}</Text>
      {subjects.length > 0 && <Text numberOfLines={3}>{subjects.join(' · ')}</Text>}
      {CHANGES.filter(({ name }) => counts[name] > 0).map(({ name, icon }) => (
        <View key={name} style={styles.change}>
          <Icon name={icon} size={20} tone="accent" />
          <Text style={styles.words}>{t(`import.will.${name}`, { count: counts[name] })}</Text>
        </View>
      ))}
      <LostImages images={archive.lostImages} />
      {counts.offered > 0 && (
        <View style={styles.edgeToEdge}>
          <SwitchRow
            label={t('import.bringBack', { count: counts.offered })}
            detail={t('import.bringBackDetail')}
            isOn={bringsBack}
            onChange={setBringsBack}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
  edgeToEdge: { marginHorizontal: -GUTTER },
});
