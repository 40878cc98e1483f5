import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ImportButton } from '../../components/backup/ImportButton';
import { useRows } from '../../components/data/useRows';
import { useToday } from '../../components/data/useToday';
import { ItemList } from '../../components/items/ItemList';
import { Message } from '../../components/layout/Message';

/** @param {{ hasItems: boolean, onClear: () => void }} props */
function NothingShown({ hasItems, onClear }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return hasItems ? (
    <Message
      icon="magnify"
      title={t('all.noMatch')}
      detail={t('all.noMatchDetail')}
      action={{ label: t('all.clearFilters'), onPress: onClear }}
    />
  ) : (
    <Message
      icon="notebook-outline"
      title={t('all.empty')}
      detail={t('all.emptyDetail')}
      action={{ label: t('common.addMistake'), onPress: () => navigation.navigate('Add') }}
    >
      <ImportButton />
    </Message>
  );
}

/**
 * The items that pass the filters.
 * @param {object} props
 * @param {import('./useFilters').Filtering} props.filtering
 * @param {boolean} props.hasItems
 * @param {Set<string> | null} props.selected
 * @param {(id: string) => void} props.onToggle
 */
export function Results({ filtering: { filters, order, clear }, hasItems, ...selection }) {
  const query = { ...filters, order, today: useToday() };
  return (
    <ItemList
      {...useRows('findItems', query)}
      {...selection}
      topic={JSON.stringify(query)}
      empty={<NothingShown hasItems={hasItems} onClear={clear} />}
    />
  );
}
