import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterBar } from './FilterBar';
import { ResultsBar } from './ResultsBar';
import { SearchBox } from './SearchBox';
import { SelectionBar } from './SelectionBar';
import { useFilters } from './useFilters';
import { useSelection } from './useSelection';
import { ImportButton } from '../../components/backup/ImportButton';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { usePages } from '../../components/data/usePages';
import { useRead } from '../../components/data/useRead';
import { useTask } from '../../components/hooks/useTask';
import { ItemList } from '../../components/items/ItemList';
import { Message } from '../../components/layout/Message';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';
import { SettingsButton } from '../../components/layout/SettingsButton';
import { Status } from '../../components/layout/Status';
import { themedStyles } from '../../components/theme';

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

/** @param {{ route: { params?: TabParams<'All'> } }} props */
export function AllScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const task = useTask();
  const filtering = useFilters(route.params);
  const { search, order, filters, change, clear } = filtering;
  const hasItems = useRead('readFirstDay') !== null;
  const pages = usePages('findItems', { ...filters, order });
  const { ids: selected, toggle, start, stop, selectAll } = useSelection();
  const [outcome, setOutcome] = useState(/** @type {string | null} */ (null));
  useFocusEffect(useCallback(() => () => setOutcome(null), []));

  /** @param {string | null} message */
  function finish(message) {
    setOutcome(message);
    stop();
  }

  const header = selected
    ? {
        title: t('select.count', { selected: selected.size }),
        leading: <IconButton icon="close" label={t('common.done')} onPress={() => finish(null)} />,
        action: (
          <Button
            look="quiet"
            label={t('select.all')}
            onPress={() => task.run(() => selectAll(filters))}
          />
        ),
      }
    : {
        title: t('tabs.All'),
        action: (
          <>
            {hasItems && <Button look="quiet" label={t('select.start')} onPress={start} />}
            {hasItems && (
              <IconButton
                icon="file-document-multiple-outline"
                label={t('all.papers')}
                onPress={() => navigation.navigate('Papers')}
              />
            )}
            <SettingsButton />
          </>
        ),
      };

  return (
    <Screen
      isTab
      {...header}
      footer={
        selected ? (
          <SelectionBar selected={selected} order={order} run={task.run} onDone={finish} />
        ) : (
          outcome && <Status message={outcome} />
        )
      }
    >
      <View style={styles.controls}>
        <SearchBox value={search} onChange={(text) => change({ search: text })} />
        <FilterBar filtering={filtering} />
        {hasItems && (
          <ResultsBar filtering={filtering} isSelecting={selected !== null} run={task.run} />
        )}
      </View>
      <Notice isInset message={task.error} />
      <ItemList
        {...pages}
        selected={selected}
        onToggle={toggle}
        topic={JSON.stringify([filters, order])}
        empty={<NothingShown hasItems={hasItems} onClear={clear} />}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  controls: { gap: 8, paddingVertical: 10, borderBottomWidth: 1, borderColor: colours.rule },
}));
