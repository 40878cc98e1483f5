import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { useNotebook } from '../../components/data/useNotebook';
import { WaitingDraft } from '../../components/drafts/WaitingDraft';
import { GUTTER, themedStyles } from '../../components/theme';

/** Shows while a draft waits, as it does after the app was closed before Save. */
export function DraftBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { onDraftChange, getDraftState } = useNotebook();
  const hasWork = useSyncExternalStore(onDraftChange, () => getDraftState().hasWork);
  const isFocused = useIsFocused();

  return (
    hasWork &&
    isFocused && (
      <View style={styles.banner}>
        <Text role="heading" variant="heading">
          You left this unfinished
        </Text>
        <WaitingDraft onResume={(screen) => navigation.navigate(screen)} />
      </View>
    )
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    gap: 4,
    padding: GUTTER,
    borderBottomWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.tint,
  },
}));
