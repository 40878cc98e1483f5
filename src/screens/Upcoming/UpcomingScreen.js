import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DaysAhead } from './DaysAhead';
import { History } from './History';
import { Segments } from '../../components/controls/Segments';
import { useIsSettled } from '../../components/hooks/useIsSettled';
import { useLastPresent } from '../../components/hooks/useLastPresent';
import { Pane, Panes } from '../../components/layout/Pane';
import { Screen } from '../../components/layout/Screen';
import { SettingsButton } from '../../components/layout/SettingsButton';
import { GUTTER } from '../../components/theme';

// Made once, so that a change of segment renders neither again.
const AHEAD = <DaysAhead />;
const HISTORY = <History />;

export function UpcomingScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState(/** @type {'ahead' | 'history'} */ ('ahead'));
  // History is made ready once this tab has been opened.
  const isFocused = useIsFocused();
  const isWanted = (useIsSettled(isFocused) && isFocused) || segment === 'history';
  const history = useLastPresent(isWanted ? HISTORY : null);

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
      <Panes>
        <Pane isShown={segment === 'ahead'}>{AHEAD}</Pane>
        <Pane isShown={segment === 'history'}>{history}</Pane>
      </Panes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingVertical: 10, paddingHorizontal: GUTTER },
});
