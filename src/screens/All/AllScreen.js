import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { FilterBar } from './FilterBar';
import { SearchBox } from './SearchBox';
import { useFilters } from './useFilters';
import { usePages } from '../../components/data/usePages';
import { ItemList } from '../../components/items/ItemList';
import { Message } from '../../components/layout/Message';
import { Screen } from '../../components/layout/Screen';
import { themedStyles } from '../../components/theme';

export function AllScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { search, setSearch, menus, filters, hasItems, clear } = useFilters();
  const pages = usePages(['all', filters], (notebook, page) => notebook.findItems(filters, page));

  return (
    <Screen isTab title="All">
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
              title="Nothing matches"
              detail="Try fewer words or other filters."
              action={{ label: 'Clear filters', onPress: clear }}
            />
          ) : (
            <Message
              icon="notebook-outline"
              title="No items yet"
              detail="Every mistake that you record is kept here."
              action={{ label: 'Add a mistake', onPress: () => navigation.navigate('Add') }}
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
