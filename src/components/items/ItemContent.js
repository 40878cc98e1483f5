import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SubjectLabel } from './SubjectLabel';
import { Text } from '../controls/Text';
import { ZoomableImage } from '../images/ZoomableImage';
import { useKeepInView } from '../layout/ScrollingPage';
import { Section } from '../layout/Section';

/** @import { Item } from '../../notebook/items/items' */
/** @import { SideKind } from '../../notebook/items/sides' */

/** @param {{ item: Item, kind: SideKind, isMasked: boolean }} props */
function Side({ item, kind, isMasked }) {
  const text = item[`${kind}Text`];
  const images = item.sides.filter((side) => side.kind === kind);
  return (
    <>
      {images.map((side, index) => (
        <ZoomableImage
          key={side.editedPath}
          side={side}
          isMasked={isMasked}
          label={`${kind === 'question' ? 'Question' : 'Answer'} image ${index + 1}`}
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
  const view = useRef(/** @type {View | null} */ (null));
  const keepInView = useKeepInView();
  const hasMasks = item.sides.some((side) => side.masks.length > 0);
  const hasAnswer = Boolean(item.answerText) || item.sides.some((side) => side.kind === 'answer');

  // Where there were masks, the learner is looking at them: leave the page where it is.
  useEffect(() => {
    keepInView(hasMasks ? null : view.current);
    return () => keepInView(null);
  }, [keepInView, hasMasks]);

  return (
    <View ref={view} collapsable={false} style={styles.stack}>
      {(hasAnswer || !hasMasks) && (
        <Section title="Answer">
          <Side item={item} kind="answer" isMasked={false} />
          {!hasAnswer && <Text tone="pencil">No answer was recorded.</Text>}
        </Section>
      )}
      {item.note ? (
        <Section title="Note">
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
  /** @param {{ item: Item, isRevealed: boolean }} props */
  function Content({ item, isRevealed }) {
    return (
      <View style={styles.stack}>
        <SubjectLabel item={item} variant="label" />
        <Side item={item} kind="question" isMasked={!isRevealed} />
        {isRevealed && <Revealed item={item} />}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  stack: { gap: 12 },
  writing: { fontSize: 18, lineHeight: 27 },
});
