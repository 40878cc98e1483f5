import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExportZipSheet } from './ExportZipSheet';
import { RetagSheet } from './RetagSheet';
import { BarButton } from '../../components/controls/BarButton';
import { useNotebook } from '../../components/data/useNotebook';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';

/**
 * What can be done to the selected items.
 * @param {{ selected: Set<string>, onDone: (outcome: string | null) => void }} props
 */
export function SelectionBar({ selected, onDone }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const [open, setOpen] = useState(
    /** @type {{ action: 'export' | 'retag' | 'delete', ids: string[] } | null} */ (null),
  );
  const count = selected.size;
  const close = () => setOpen(null);

  /** @param {NonNullable<typeof open>['action']} action */
  const opens = (action) => ({
    disabled: count === 0,
    onPress: () => setOpen({ action, ids: [...selected] }),
  });

  return (
    <View style={styles.bar}>
      <BarButton label={t('select.exportZip')} icon="folder-zip-outline" {...opens('export')} />
      <BarButton label={t('select.retag')} icon="tag-outline" {...opens('retag')} />
      <BarButton
        label={t('common.delete')}
        icon="trash-can-outline"
        tone="red"
        {...opens('delete')}
      />

      {open?.action === 'export' && (
        <ExportZipSheet ids={open.ids} onDone={onDone} onClose={close} />
      )}
      {open?.action === 'retag' && (
        <RetagSheet
          ids={open.ids}
          onDone={() => onDone(t('select.retagged', { count }))}
          onClose={close}
        />
      )}
      {open?.action === 'delete' && (
        <ConfirmSheet
          title={t('select.deleteTitle', { count })}
          detail={t('select.deleteDetail')}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            notebook.deleteItems(open.ids).then(() => onDone(t('select.deleted', { count })))
          }
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row' } });
