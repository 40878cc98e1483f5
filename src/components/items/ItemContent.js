import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubjectLabel } from './SubjectLabel';
import { hidesAnything } from '../../notebook/images/hidden';
import { Text } from '../controls/Text';
import { ZoomableImage } from '../images/ZoomableImage';
import { useKeptInView } from '../layout/ScrollingPage';
import { Section } from '../layout/Section';

/** @import { Item } from '../../notebook/items/readItems' */
/** @import { SideKind } from '../../notebook/items/sides' */

// Even of whole pages, this many reach into the first screenful.
const OPENED_AT_ONCE = 2;

/** @param {{ item: Item, kind: SideKind, isMasked: boolean, canLift?: boolean }} props */
function Side({ item, kind, isMasked, canLift }) {
  const { t } = useTranslation();
  const text = item[`${kind}Text`];
  const images = item.sides.filter((side) => side.kind === kind);
  return (
    <>
      {images.map((side, index) => (
        <ZoomableImage
          key={side.editedPath}
          side={side}
          isMasked={isMasked}
          canLift={canLift}
          isLazy={index >= OPENED_AT_ONCE}
          label={t(`content.image.${kind}`, { number: index + 1 })}
          place={
            images.length > 1
              ? t('content.place', { number: index + 1, total: images.length })
              : undefined
          }
        />
      ))}
      {text ? (
        <Text selectable style={styles.writing}>
          {text}
        </Text>
      ) : null}
    </>
  );
}

/** @param {{ item: Item }} props */
function Revealed({ item }) {
  const { t } = useTranslation();
  const hasMasks = item.sides.some(hidesAnything);
  const hasAnswer = Boolean(item.answerText) || item.sides.some((side) => side.kind === 'answer');
  const showsAnswer = hasAnswer || !hasMasks;
  const view = useKeptInView(showsAnswer || item.note !== '');

  return (
    <View ref={view} collapsable={false} style={styles.stack}>
      {showsAnswer && (
        <Section title={t('sides.answer')}>
          <Side item={item} kind="answer" isMasked={false} />
          {!hasAnswer && <Text tone="muted">{t('content.noAnswer')}</Text>}
        </Section>
      )}
      {item.note ? (
        <Section title={t('fields.note')}>
          <Text selectable>{item.note}</Text>
        </Section>
      ) : null}
    </View>
  );
}

/**
 * An item's question and, once revealed, what is under its masks, its answer and its note. Until
 * then the answer and the note are not rendered at all.
 */
export const ItemContent = memo(
  /** @param {{ item: Item, isRevealed: boolean, canLift?: boolean }} props `canLift` lets a tap lift one mask. */
  function Content({ item, isRevealed, canLift }) {
    return (
      <View style={styles.stack}>
        <SubjectLabel item={item} variant="label" />
        <Side item={item} kind="question" isMasked={!isRevealed} canLift={canLift} />
        {isRevealed && <Revealed item={item} />}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  stack: { gap: 12 },
  writing: { fontSize: 18, lineHeight: 27 },
});
