import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterSheet } from './FilterSheet';
import { Chip } from '../../components/controls/Chip';
import { GUTTER } from '../../components/theme';

/** @param {{ menus: import('./useFilters').Menu[] }} props */
export function FilterBar({ menus }) {
  const [openName, setOpenName] = useState('');
  const open = menus.find(({ name }) => name === openName);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {menus.map(({ name, chosen }) => (
          <Chip
            key={name}
            label={chosen?.label ?? name}
            aria-label={`${name} filter: ${chosen?.label ?? 'any'}`}
            isOn={Boolean(chosen)}
            icon="menu-down"
            onPress={() => setOpenName(name)}
          />
        ))}
      </ScrollView>
      {open && <FilterSheet menu={open} onClose={() => setOpenName('')} />}
    </>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6, paddingHorizontal: GUTTER } });
