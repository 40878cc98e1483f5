import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubjectLabel } from './SubjectLabel';
import { hasAnswerSection, hasRecordedAnswer, revealedLabelOf } from '../../notebook/items/answers';
import { Text } from '../controls/Text';
import { ZoomableImage } from '../images/ZoomableImage';
import { useKeptInView } from '../layout/ScrollingBody';
import { Section } from '../layout/Section';

/** @import { ReactNode } from 'react' */
/** @import { Item } from '../../notebook/items/readItems' */
/** @import { SideKind } from '../../notebook/pages/sides' */

// Even of whole pages, this many reach into the first screenful.
const OPENED_AT_ONCE = 2;

/** @param {{ item: Item, kind: SideKind, isMasked: boolean, canLift?: boolean, followsAnswer?: boolean }} props */
function Images({ item, kind, ...image }) {
  const { t } = useTranslation();
  const images = item.sides.filter((side) => side.kind === kind);
  return images.map((side, index) => (
    <ZoomableImage
      key={side.editedPath}
      side={side}
      {...image}
      isLazy={index >= OPENED_AT_ONCE}
      label={t(`content.image.${kind}`, { number: index + 1 })}
      place={
        images.length > 1
          ? t('content.place', { number: index + 1, total: images.length })
          : undefined
      }
    />
  ));
}

/** @param {{ text: string }} props */
const TypedText = ({ text }) =>
  text ? (
    <Text selectable style={styles.writing}>
      {text}
    </Text>
  ) : null;

/**
 * A section that Reveal adds, and scrolls to.
 * @param {import('react').ComponentProps<typeof Section>} props
 */
const RevealedSection = (props) => (
  <View ref={useKeptInView(true)} collapsable={false}>
    <Section {...props} />
  </View>
);

/** @param {{ item: Item }} props */
function Answer({ item }) {
  const { t } = useTranslation();
  return (
    <RevealedSection title={t('sides.answer')}>
      <TypedText text={item.answerText} />
      <Images item={item} kind="answer" isMasked={false} />
    </RevealedSection>
  );
}

/**
 * Says that there is no answer, and holds the offer to add one.
 * @param {{ children: ReactNode }} props
 */
function NoAnswer({ children }) {
  const { t } = useTranslation();
  return (
    <View
      ref={useKeptInView(true, { isOptional: true })}
      collapsable={false}
      style={styles.noAnswer}
    >
      <Text tone="muted">{t('content.noAnswer')}</Text>
      {children}
    </View>
  );
}

/**
 * An item's question and, once revealed, its answer, the page as it was written, and its note. Until
 * then the answer and the note are not rendered at all.
 */
export const ItemContent = memo(
  /**
   * @param {object} props
   * @param {Item} props.item
   * @param {boolean} props.isRevealed
   * @param {boolean} [props.canLift] A tap lifts one mask.
   * @param {ReactNode} [props.answerOffer] Shown after Reveal where no answer is recorded.
   */
  function Content({ item, isRevealed, canLift, answerOffer }) {
    const { t } = useTranslation();
    const showsPage = isRevealed && item.sides.some(revealedLabelOf);
    const answer = isRevealed && hasAnswerSection(item) && <Answer item={item} />;

    // The images keep their place among the children, so Reveal does not load them again.
    return (
      <View style={styles.stack}>
        <SubjectLabel item={item} variant="label" />

        {showsPage && answer}
        <Images
          item={item}
          kind="question"
          isMasked={!isRevealed}
          canLift={canLift}
          followsAnswer={Boolean(answer)}
        />
        <TypedText text={item.questionText} />
        {!showsPage && answer}
        {isRevealed && !hasRecordedAnswer(item) && <NoAnswer>{answerOffer}</NoAnswer>}
        {isRevealed && item.note ? (
          <RevealedSection title={t('fields.note')}>
            <Text selectable>{item.note}</Text>
          </RevealedSection>
        ) : null}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  stack: { gap: 12 },
  noAnswer: { gap: 8 },
  writing: { fontSize: 18, lineHeight: 27 },
});
