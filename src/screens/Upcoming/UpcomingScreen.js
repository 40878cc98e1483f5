import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DaysAhead } from './DaysAhead';
import { History } from './History';
import { Segments } from '../../components/controls/Segments';
import { Screen } from '../../components/layout/Screen';
import { GUTTER } from '../../components/theme';

const SEGMENTS = /** @type {const} */ (['Next 30 days', 'History']);

export function UpcomingScreen() {
  const [segment, setSegment] = useState(/** @type {(typeof SEGMENTS)[number]} */ (SEGMENTS[0]));
  return (
    <Screen isTab title="Upcoming">
      <View style={styles.segments}>
        <Segments label="Show" options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'History' ? <History /> : <DaysAhead />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingVertical: 10, paddingHorizontal: GUTTER },
});
