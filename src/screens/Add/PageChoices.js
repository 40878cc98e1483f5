import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Tappable } from '../../components/controls/Tappable';
import { Text } from '../../components/controls/Text';
import { MaskedImage } from '../../components/images/MaskedImage';
import { RADIUS, themedStyles } from '../../components/theme';
import { newSideOn, pagesToCutFrom } from '../../notebook/drafts/cutting';
import { fit, framedSize } from '../../notebook/geometry/geometry';

/** @import { Draft, DraftPage } from '../../notebook/drafts/drafts' */

const PREVIEW = { width: 56, height: 56 };

/**
 * The draft's own pages, to cut another image from. Each shows with its masks on.
 * @param {{ draft: Draft, onChoose: (page: DraftPage) => void }} props
 */
export function PageChoices({ draft, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const choices = useMemo(
    () => pagesToCutFrom(draft).map((page) => ({ page, side: newSideOn(draft, page, 'question') })),
    [draft],
  );

  return choices.map(({ page, side }, index) => {
    const total = choices.length;
    const label = total > 1 ? t('add.fromPageOf', { number: index + 1, total }) : t('add.fromPage');
    return (
      <Tappable key={page.id} aria-label={label} onPress={() => onChoose(page)} style={styles.row}>
        <View aria-hidden style={styles.preview}>
          <MaskedImage side={side} size={fit(framedSize(side), PREVIEW)} />
        </View>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Icon name="crop" tone="accent" />
      </Tappable>
    );
  });
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    paddingEnd: 16,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.rule,
  },
  preview: {
    ...PREVIEW,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.tint,
  },
  label: { flex: 1 },
}));
