import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { TextBox } from '../../components/controls/TextBox';
import { GUTTER } from '../../components/theme';
import { LIMITS } from '../../notebook/limits';

/** @param {{ value: string, onChange: (text: string) => void }} props */
export function SearchBox({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <TextBox
        aria-label={t('all.search')}
        placeholder={t('all.search')}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        limit={LIMITS.search}
        value={value}
        onChangeText={onChange}
        accessory={
          value ? (
            <IconButton icon="close" label={t('all.clearText')} onPress={() => onChange('')} />
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: GUTTER } });
