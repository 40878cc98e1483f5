import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterBar } from './FilterBar';
import { Results } from './Results';
import { ResultsBar } from './ResultsBar';
import { SearchBox } from './SearchBox';
import { SelectionBar } from './SelectionBar';
import { useFilters } from './useFilters';
import { useSelection } from './useSelection';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Notice } from '../../components/controls/Notice';
import { useRead } from '../../components/data/useRead';
import { useMessage } from '../../components/hooks/useMessage';
import { useTask } from '../../components/hooks/useTask';
import { Screen } from '../../components/layout/Screen';
import { SettingsButton } from '../../components/layout/SettingsButton';
import { Status } from '../../components/layout/Status';
import { themedStyles } from '../../components/theme';

/** @param {{ route: { params?: TabParams<'All'> } }} props */
export function AllScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  const filtering = useFilters(route.params);
  const { search, order, filters, change } = filtering;
  const hasItems = useRead('readFirstDay') !== null;
  const { ids: selected, toggle, start, stop, selectAll } = useSelection();
  const about = [filters, order, selected?.size];
  const task = useTask(about);
  const [outcome, setOutcome] = useMessage(about, { isBrief: true });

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
      shape={selected ? 'figure' : 'column'}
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
      <Results filtering={filtering} hasItems={hasItems} selected={selected} onToggle={toggle} />
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  controls: { gap: 8, paddingVertical: 10, borderBottomWidth: 1, borderColor: colours.rule },
}));
