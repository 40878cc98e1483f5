import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeletedRow } from './DeletedRow';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { useNotebook } from '../../components/data/useNotebook';
import { useRows } from '../../components/data/useRows';
import { useToday } from '../../components/data/useToday';
import { useMessage } from '../../components/hooks/useMessage';
import { useTask } from '../../components/hooks/useTask';
import { List } from '../../components/layout/List';
import { Message } from '../../components/layout/Message';
import { Screen } from '../../components/layout/Screen';
import { Status } from '../../components/layout/Status';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { DAYS_KEPT } from '../../notebook/deleting/recentlyDeleted';

/** The items of the last 30 days that can still be restored. */
export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const { rows, loadMore } = useRows('readRecentlyDeleted', useToday());
  const { run, error } = useTask();
  const [outcome, showOutcome] = useMessage(undefined, { isBrief: true });
  const [idsToDelete, setIdsToDelete] = useState(/** @type {string[] | null} */ (null));

  /** @param {string[]} ids */
  async function restore(ids) {
    await notebook.restoreItems(ids);
    showOutcome(t('deleted.restored', { count: ids.length }));
  }
  /** @param {(ids: string[]) => unknown} act */
  const toAll = (act) => run(() => notebook.readRecentlyDeletedIds().then(act));
  const hasSeveral = (rows?.length ?? 0) > 1;

  return (
    <Screen
      title={t('deleted.title')}
      footer={
        (error || outcome || hasSeveral) && (
          <>
            <Notice message={error} />
            {outcome && <Status message={outcome} />}
            {hasSeveral && (
              <View style={styles.buttons}>
                <Button
                  label={t('deleted.restoreAll')}
                  style={styles.button}
                  onPress={() => toAll(restore)}
                />
                <Button
                  look="danger"
                  label={t('deleted.all')}
                  style={styles.button}
                  onPress={() => toAll(setIdsToDelete)}
                />
              </View>
            )}
          </>
        )
      }
    >
      {rows?.length === 0 ? (
        <Message
          icon="delete-restore"
          title={t('deleted.empty')}
          detail={t('deleted.emptyDetail', { days: DAYS_KEPT })}
        />
      ) : (
        <List
          data={rows}
          keyExtractor={({ id }) => id}
          onEndReached={loadMore}
          renderItem={({ item }) => (
            <DeletedRow
              row={item}
              onRestore={() => run(() => restore([item.id]))}
              onDelete={() => setIdsToDelete([item.id])}
            />
          )}
        />
      )}
      {idsToDelete && (
        <ConfirmSheet
          title={t('deleted.nowTitle', { count: idsToDelete.length })}
          detail={t('deleted.nowDetail')}
          confirmLabel={t('deleted.now')}
          onConfirm={() => notebook.deleteNow(idsToDelete).then(() => setIdsToDelete(null))}
          onClose={() => setIdsToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
