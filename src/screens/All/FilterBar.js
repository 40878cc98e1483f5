import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/controls/Chip';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import { GUTTER } from '../../components/theme';

/** @param {{ menus: import('./useFilters').Menu[] }} props */
export function FilterBar({ menus }) {
  const { t } = useTranslation();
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
        {menus.map(({ name, chosen }) => {
          const filter = t(`all.filters.${name}`);
          return (
            <Chip
              key={name}
              label={chosen?.label ?? filter}
              aria-label={
                chosen
                  ? t('all.filterSet', { filter, choice: chosen.label })
                  : t('all.filterUnset', { filter })
              }
              isOn={Boolean(chosen)}
              icon="menu-down"
              onPress={() => setOpenName(name)}
            />
          );
        })}
      </ScrollView>
      {open && (
        <ChoiceSheet
          title={t(`all.filters.${open.name}`)}
          options={[{ id: undefined, label: t('all.any') }, ...open.options]}
          chosenId={open.chosen?.id}
          onChoose={(id) => {
            open.choose(id);
            setOpenName('');
          }}
          onClose={() => setOpenName('')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6, paddingHorizontal: GUTTER } });
