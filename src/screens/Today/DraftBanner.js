import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { useNotebook } from '../../components/data/useNotebook';
import { resumeDraft } from '../../components/drafts/captureRoutes';
import { DiscardSheet } from '../../components/drafts/DiscardSheet';
import { WaitingDraft } from '../../components/drafts/WaitingDraft';
import { GUTTER, themedStyles } from '../../components/theme';

/** Shows while a draft waits, as it does after the app was closed before Save. */
export function DraftBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { onDraftChange, getDraftState } = useNotebook();
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const draft = useSyncExternalStore(onDraftChange, () =>
    isFocused && getDraftState().hasWork ? getDraftState().draft : null,
  );
  const [isAsking, setIsAsking] = useState(false);

  return (
    draft && (
      <View style={styles.banner}>
        <Text role="heading" variant="heading">
          {t('today.unfinished')}
        </Text>
        <WaitingDraft
          draft={draft}
          onResume={() => resumeDraft(navigation, draft)}
          onDiscard={() => setIsAsking(true)}
        />
        {isAsking && (
          <DiscardSheet
            isEdit={draft.isEdit}
            onDiscarded={() => setIsAsking(false)}
            onClose={() => setIsAsking(false)}
          />
        )}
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
