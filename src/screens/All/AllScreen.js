import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterBar } from './FilterBar';
import { SearchBox } from './SearchBox';
import { useFilters } from './useFilters';
import { usePages } from '../../components/data/usePages';
import { useRead } from '../../components/data/useRead';
import { ItemList } from '../../components/items/ItemList';
import { Message } from '../../components/layout/Message';
import { Screen } from '../../components/layout/Screen';
import { themedStyles } from '../../components/theme';

export function AllScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { search, setSearch, menus, filters, clear } = useFilters();
  const hasItems = useRead('readFirstDay') !== null;
  const pages = usePages('findItems', filters);

  return (
    <Screen isTab title={t('tabs.All')}>
      <View style={styles.controls}>
        <SearchBox value={search} onChange={setSearch} />
        <FilterBar menus={menus} />
      </View>
      <ItemList
        {...pages}
        showsState
        topic={JSON.stringify(filters)}
        empty={
          hasItems ? (
            <Message
              icon="magnify"
              title={t('all.noMatch')}
              detail={t('all.noMatchDetail')}
              action={{ label: t('all.clearFilters'), onPress: clear }}
            />
          ) : (
            <Message
              icon="notebook-outline"
              title={t('all.empty')}
              detail={t('all.emptyDetail')}
              action={{ label: t('common.addMistake'), onPress: () => navigation.navigate('Add') }}
            />
          )
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  controls: { gap: 8, paddingVertical: 10, borderBottomWidth: 1, borderColor: colours.rule },
}));
