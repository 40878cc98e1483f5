import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/controls/Chip';
import { IconButton } from '../../components/controls/IconButton';
import { Tappable } from '../../components/controls/Tappable';
import { useNotebook } from '../../components/data/useNotebook';
import { MaskedImage } from '../../components/images/MaskedImage';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { RADIUS, themedStyles } from '../../components/theme';
import { fit, framedSize } from '../../notebook/images/geometry';

/** @import { Side, SideKind } from '../../notebook/items/sides' */

const PREVIEW = { width: 176, height: 80 };

/**
 * The draft's question images, or its answer images, in order.
 * @param {{ kind: SideKind, sides: Side[] }} props
 */
export function ImageStrip({ kind, sides }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const [toRemove, setToRemove] = useState(/** @type {Side | null} */ (null));
  const images = sides.filter((side) => side.kind === kind);

  return (
    <View style={styles.strip}>
      {images.map((side, index) => {
        const image = t(`form.image.${kind}`, { number: index + 1 });
        return (
          <View key={side.id} style={styles.image}>
            <Tappable
              aria-label={t('form.openImage', { image })}
              onPress={() =>
                navigation.navigate('Editor', { sideId: side.id, openedAs: 'reopened' })
              }
              style={styles.preview}
            >
              <MaskedImage
                isOriginal
                path={side.originalPath}
                framing={side}
                masks={side.masks}
                size={fit(framedSize(side), PREVIEW)}
              />
            </Tappable>
            {index > 0 && (
              <IconButton
                icon="arrow-up"
                label={t('form.moveImageUp', { image })}
                onPress={() => notebook.moveSideEarlier(side)}
              />
            )}
            <IconButton
              icon="trash-can-outline"
              label={t('form.removeImage', { image })}
              onPress={() => setToRemove(side)}
            />
          </View>
        );
      })}
      <View style={styles.add}>
        <Chip
          label={t(`form.addImage.${kind}`)}
          icon="camera-plus-outline"
          onPress={() => navigation.navigate('Add', { kind })}
        />
      </View>
      {toRemove && (
        <ConfirmSheet
          title={t('form.removeTitle')}
          confirmLabel={t('form.remove')}
          onConfirm={() => notebook.removeSide(toRemove.id).then(() => setToRemove(null))}
          onClose={() => setToRemove(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { gap: 6 },
  image: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.rule,
  },
  preview: { flex: 1, justifyContent: 'center', padding: 6 },
  add: { alignItems: 'flex-start' },
}));
