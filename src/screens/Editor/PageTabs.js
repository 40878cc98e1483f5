import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/controls/Chip';
import { useNotebook } from '../../components/data/useNotebook';
import { useDraft } from '../../components/drafts/useDraft';
import { GUTTER } from '../../components/theme';
import { pagesToCutFrom } from '../../notebook/drafts/cutting';

/**
 * Where the last question ran over several pages, leads to the others.
 * @param {{ side: import('../../notebook/drafts/drafts').DraftSide, isBusy: boolean }} props
 */
export function PageTabs({ side, isBusy }) {
  const { t } = useTranslation();
  const { turnToPage } = useNotebook();
  const { draft } = useDraft();
  const pages = pagesToCutFrom(draft, { withAnswers: false }).filter((page) =>
    draft.earlierCuts.some(({ originalPath }) => originalPath === page.originalPath),
  );
  // Masks wait on their page. These would be lost.
  const isHeld = isBusy || side.strokes.length > 0;

  return (
    pages.length > 1 && (
      <View>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('editor.pages')}
          contentContainerStyle={styles.tabs}
        >
          {pages.map((page, index) => {
            const isOn = page.originalPath === side.originalPath;
            return (
              <Chip
                key={page.originalPath}
                role="radio"
                aria-checked={isOn}
                isOn={isOn}
                isQuiet={isHeld && !isOn}
                disabled={isHeld}
                label={t('editor.page', { number: index + 1 })}
                onPress={() => isOn || turnToPage(side, page)}
              />
            );
          })}
        </ScrollView>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  tabs: { gap: 6, paddingVertical: 6, paddingHorizontal: GUTTER },
});
