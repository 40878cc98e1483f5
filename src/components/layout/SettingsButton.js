import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';

/** The gear in the header of each tab. */
export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cog-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
