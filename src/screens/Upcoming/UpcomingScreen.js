import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DaysAhead } from './DaysAhead';
import { History } from './History';
import { Segments } from '../../components/controls/Segments';
import { Screen } from '../../components/layout/Screen';
import { SettingsButton } from '../../components/layout/SettingsButton';
import { GUTTER } from '../../components/theme';

export function UpcomingScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState(/** @type {'ahead' | 'history'} */ ('ahead'));
  const [picked, setPicked] = useState('');
  return (
    <Screen isTab action={<SettingsButton />} title={t('tabs.Upcoming')}>
      <View style={styles.segments}>
        <Segments
          label={t('upcoming.show')}
          options={{ ahead: t('upcoming.ahead'), history: t('upcoming.history') }}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'history' ? <History /> : <DaysAhead picked={picked} onPick={setPicked} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingVertical: 10, paddingHorizontal: GUTTER },
});
