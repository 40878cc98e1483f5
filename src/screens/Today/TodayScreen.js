import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupHint } from './BackupHint';
import { CatchUp } from './CatchUp';
import { DraftBanner } from './DraftBanner';
import { SubjectHeading } from './SubjectHeading';
import { ImportButton } from '../../components/backup/ImportButton';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { Text } from '../../components/controls/Text';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useRows } from '../../components/data/useRows';
import { useToday } from '../../components/data/useToday';
import { useTask } from '../../components/hooks/useTask';
import { ItemRow } from '../../components/items/ItemRow';
import { RuledList } from '../../components/items/RuledList';
import { useOpenSession } from '../../components/items/useOpenSession';
import { formatDay } from '../../components/language/dates';
import { Message } from '../../components/layout/Message';
import { Screen } from '../../components/layout/Screen';
import { SettingsButton } from '../../components/layout/SettingsButton';
import { GUTTER } from '../../components/theme';

/** @import { SubjectCount } from '../../notebook/lists/due' */
/** @import { Row } from '../../notebook/lists/rows' */

/**
 * Puts a heading before each subject's rows. Subjects that are finished for today come last.
 * @param {Row[]} rows
 * @param {SubjectCount[]} subjects
 * @param {number} due
 * @returns {(Row | SubjectCount)[]}
 */
function withHeadings(rows, subjects, due) {
  const grouped = rows.flatMap((row, index) => {
    const startsSubject = row.subjectId !== rows[index - 1]?.subjectId;
    const heading = startsSubject && subjects.find(({ id }) => id === row.subjectId);
    return heading ? [heading, row] : [row];
  });
  const isAllLoaded = rows.length > 0 && rows.length >= due;
  return isAllLoaded ? [...grouped, ...subjects.filter((each) => each.due === 0)] : grouped;
}

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const { readDueIds } = useNotebook();
  const { run, error } = useTask();
  const today = useToday();
  const subjects = useRead('readTodayCounts', today);
  const { rows, loadMore } = useRows('readToday', today);

  const firstDay = useRead('readFirstDay');
  const isEmpty = firstDay === null;
  const due = subjects?.reduce((sum, subject) => sum + subject.due, 0) ?? 0;
  const done = subjects?.reduce((sum, subject) => sum + subject.done, 0) ?? 0;
  const entries = rows && subjects && withHeadings(rows, subjects, due);
  /** @param {string | undefined} firstId */
  const review = (firstId) =>
    run(async () => openSession('review', await readDueIds(today, firstId)));

  return (
    <Screen
      isTab
      action={<SettingsButton />}
      title={t('tabs.Today')}
      subtitle={formatDay(t, today, 'weekdayInFull')}
    >
      <DraftBanner />
      {due + done > 0 && (
        <View style={styles.summary}>
          <Text variant="heading">{t('today.counts', { due, done })}</Text>
          {due > 0 && (
            <Button look="main" label={t('today.start')} onPress={() => review(undefined)} />
          )}
        </View>
      )}
      <Notice isInset message={error} />
      <CatchUp />
      <RuledList
        rows={firstDay === undefined ? undefined : entries}
        loadMore={loadMore}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => ('due' in entry ? 'heading' : 'row')}
        renderItem={({ item: entry }) =>
          'due' in entry ? (
            <SubjectHeading subject={entry} />
          ) : (
            <ItemRow isUnderSubject isUnderDay row={entry} onPress={review} />
          )
        }
        empty={
          <Message
            icon={isEmpty ? 'notebook-outline' : 'check-circle-outline'}
            title={t('today.empty')}
            detail={t(isEmpty ? 'today.emptyAtFirst' : 'today.emptyWhenDone')}
            action={{ label: t('common.addMistake'), onPress: () => navigation.navigate('Add') }}
          >
            {isEmpty && <ImportButton />}
          </Message>
        }
      />
      <BackupHint />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 68,
    paddingVertical: 10,
    paddingHorizontal: GUTTER,
  },
});
