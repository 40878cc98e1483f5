import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExportPdfSheet } from './ExportPdfSheet';
import { ExportZipSheet } from './ExportZipSheet';
import { RetagSheet } from './RetagSheet';
import { BarButton } from '../../components/controls/BarButton';
import { useNotebook } from '../../components/data/useNotebook';
import { useToday } from '../../components/data/useToday';
import { DeleteItemsSheet } from '../../components/items/DeleteItemsSheet';
import { useOpenPaper } from '../../components/items/useOpenPaper';
import { useOpenSession } from '../../components/items/useOpenSession';

/** @typedef {'pdf' | 'zip' | 'retag' | 'delete'} SheetName */

const ACTIONS = /** @type {const} */ ([
  { name: 'practise', icon: 'repeat' },
  { name: 'pdf', icon: 'file-pdf-box' },
  { name: 'zip', icon: 'folder-zip-outline' },
  { name: 'paper', icon: 'file-document-edit-outline' },
  { name: 'retag', icon: 'tag-outline' },
  { name: 'delete', icon: 'trash-can-outline' },
]);

/**
 * What can be done to the selected items. Each action gets them in the list's order.
 * @param {object} props
 * @param {Set<string>} props.selected
 * @param {import('../../notebook/lists/search').Order} props.order
 * @param {import('../../components/hooks/useTask').RunTask} props.run
 * @param {(outcome: string | null) => void} props.onDone
 */
export function SelectionBar({ selected, order, run, onDone }) {
  const { t } = useTranslation();
  const openPaper = useOpenPaper();
  const openSession = useOpenSession();
  const notebook = useNotebook();
  const today = useToday();
  const [open, setOpen] = useState(/** @type {{ name: SheetName, ids: string[] } | null} */ (null));
  const count = open?.ids.length ?? selected.size;
  const close = () => setOpen(null);

  /** @param {(typeof ACTIONS)[number]['name']} name */
  async function start(name) {
    const ids = await notebook.findItemIds({ ids: [...selected], order, today });
    if (name === 'practise') {
      await openSession('practice', ids);
    } else if (name === 'paper') {
      // Newest first would print the questions of a page backwards.
      await openPaper(order === 'newest' ? ids.reverse() : ids);
    } else {
      setOpen({ name, ids });
    }
  }

  return (
    <View style={styles.bar}>
      {ACTIONS.map(({ name, icon }) => (
        <BarButton
          key={name}
          aria-label={t(`select.actions.${name}`)}
          label={t(`select.shortActions.${name}`)}
          icon={icon}
          tone={name === 'delete' ? 'red' : 'accent'}
          disabled={count === 0}
          onPress={() => run(() => start(name))}
        />
      ))}

      {open?.name === 'pdf' && <ExportPdfSheet ids={open.ids} onDone={onDone} onClose={close} />}
      {open?.name === 'zip' && <ExportZipSheet ids={open.ids} onDone={onDone} onClose={close} />}
      {open?.name === 'retag' && (
        <RetagSheet
          ids={open.ids}
          onDone={(changed) =>
            onDone(
              changed > 0 ? t('select.retagged', { count: changed }) : t('select.noneRetagged'),
            )
          }
          onClose={close}
        />
      )}
      {open?.name === 'delete' && (
        <DeleteItemsSheet
          title={t('select.deleteTitle', { count })}
          ids={open.ids}
          onDone={() => onDone(null)}
          onClose={close}
        />
      )}
    </View>
  );
}

// Six targets need the gutters of a small phone.
const styles = StyleSheet.create({ bar: { flexDirection: 'row', marginHorizontal: -12 } });
