import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Tappable } from '../../components/controls/Tappable';
import { useNotebook } from '../../components/data/useNotebook';
import { MaskedImage } from '../../components/images/MaskedImage';
import { useScreenLayout } from '../../components/layout/useScreenLayout';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { GUTTER, RADIUS, themedStyles, TOUCH } from '../../components/theme';
import { fit, framedSize } from '../../notebook/geometry/geometry';

/** @import { DraftSide as Side } from '../../notebook/drafts/drafts' */
/** @import { SideKind } from '../../notebook/pages/sides' */

// As tall as the three buttons that can stand beside it.
const PREVIEW_HEIGHT = 132;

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
  const { bodyWidth } = useScreenLayout();
  const room = { width: bodyWidth - 2 * GUTTER - TOUCH - 8, height: PREVIEW_HEIGHT };
  const add = {
    icon: /** @type {const} */ ('camera-plus-outline'),
    label: t(`form.addImage.${kind}`),
    onPress: () => navigation.navigate('Add', { kind }),
  };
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
              <MaskedImage side={side} size={fit(framedSize(side), room)} />
            </Tappable>
            <View>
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
              {index === images.length - 1 && <IconButton {...add} />}
            </View>
          </View>
        );
      })}
      {images.length === 0 && <Button look="quiet" style={styles.add} {...add} />}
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
  image: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  preview: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colours.tint,
  },
  add: { alignSelf: 'flex-start', marginStart: -12, marginVertical: -4 },
}));
