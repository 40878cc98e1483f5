import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ClearAllRow } from './ClearAllRow';
import { FolderBackupRow } from './FolderBackupRow';
import { LanguageRow } from './LanguageRow';
import { ReminderRows } from './ReminderRows';
import { StorageRow } from './StorageRow';
import { SubscriptionRows } from './SubscriptionRows';
import { version } from '../../../package.json';
import { BackupProgress } from '../../components/backup/BackupProgress';
import { FolderRestore } from '../../components/backup/FolderRestore';
import { SetAsideNotebooks } from '../../components/backup/SetAsideNotebooks';
import { useBackup } from '../../components/backup/useBackup';
import { useImport } from '../../components/backup/useImport';
import { Icon } from '../../components/controls/Icon';
import { ListRow } from '../../components/controls/ListRow';
import { Text } from '../../components/controls/Text';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { formatTime } from '../../components/language/dates';
import { GroupHeading } from '../../components/layout/GroupHeading';
import { Screen } from '../../components/layout/Screen';

const LISTS = /** @type {const} */ ([
  { kind: 'subjects', icon: 'bookshelf' },
  { kind: 'learningContents', icon: 'format-list-bulleted' },
  { kind: 'reasons', icon: 'help-circle-outline' },
  { kind: 'tags', icon: 'tag-outline' },
]);

/** @param {{ title: string }} props */
const Group = ({ title }) => (
  <GroupHeading label={title}>
    <Text variant="label">{title}</Text>
  </GroupHeading>
);

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useRead('readSettings');
  const backup = useBackup();
  const importZip = useImport();
  const { canChooseFolder } = useNotebook();

  return (
    <Screen title={t('settings.title')}>
      {settings && (
        <ScrollView tabIndex={0}>
          <Group title={t('settings.backup')} />
          <ListRow
            icon="tray-arrow-up"
            label={t('backup.start')}
            detail={
              settings.lastBackupAt
                ? t('backup.last', { time: formatTime(t, settings.lastBackupAt) })
                : t('backup.never')
            }
            onPress={backup.start}
          />
          <BackupProgress backup={backup} />
          {canChooseFolder && <FolderBackupRow />}
          <ListRow
            icon="tray-arrow-down"
            label={t('import.title')}
            detail={t('import.hint')}
            onPress={importZip}
          />
          <FolderRestore
            control={(props) => <ListRow icon="folder-download-outline" {...props} />}
          />
          <SetAsideNotebooks
            control={(props) => <ListRow icon="book-clock-outline" {...props} />}
          />
          <ListRow
            icon="delete-restore"
            label={t('deleted.title')}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          >
            <Icon name="chevron-right" tone="outline" />
          </ListRow>

          <Group title={t('settings.reminder')} />
          <ReminderRows settings={settings} />

          <Group title={t('settings.lists')} />
          {LISTS.map(({ kind, icon }) => (
            <ListRow
              key={kind}
              icon={icon}
              label={t(`names.titles.${kind}`)}
              onPress={() => navigation.navigate('Names', { kind })}
            >
              <Icon name="chevron-right" tone="outline" />
            </ListRow>
          ))}

          <Group title={t('subscription.title')} />
          <SubscriptionRows />

          <Group title={t('settings.app')} />
          <LanguageRow language={settings.language} />
          <StorageRow />
          <ListRow icon="information-outline" label={t('settings.version')} value={version} />
          <ClearAllRow backup={backup} />
        </ScrollView>
      )}
    </Screen>
  );
}
