import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { mainSideOf } from '../../notebook/drafts/drafts';
import { hidesAnything } from '../../notebook/pages/hidden';
import { cleanText } from '../../notebook/text/cleaning';

/**
 * Says so when Reveal would have nothing to show, and leads to the mask or to the answer's text.
 * @param {{ draft: import('../../notebook/drafts/drafts').OpenDraft, onTypeAnswer: () => void }} props
 */
export function NothingHidden({ draft, onTypeAnswer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { values, sides } = draft;
  const mainSide = mainSideOf(draft);
  const hasQuestion = mainSide || cleanText(values.questionText);
  const hasHidden =
    cleanText(values.answerText + values.note) ||
    sides.some((side) => side.kind === 'answer' || hidesAnything(side));

  return hasQuestion && !hasHidden ? (
    <View style={styles.line}>
      <Icon name="eye-outline" size={20} tone="star" />
      <Text variant="caption" style={styles.words}>
        {t('form.nothingHidden')}
      </Text>
      <Button
        look="quiet"
        label={t(mainSide ? 'form.maskAnswer' : 'form.typeAnswer')}
        onPress={() =>
          mainSide
            ? navigation.navigate('Editor', {
                sideId: mainSide.id,
                openedAs: 'reopened',
                tool: 'mask',
              })
            : onTypeAnswer()
        }
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -8, marginEnd: -12 },
  words: { flex: 1 },
});
