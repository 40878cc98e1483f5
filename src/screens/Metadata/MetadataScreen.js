import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImageStrip } from './ImageStrip';
import { NothingHidden } from './NothingHidden';
import { SaveButtons } from './SaveButtons';
import { useMetadataForm } from './useMetadataForm';
import { Button } from '../../components/controls/Button';
import { useNotebook } from '../../components/data/useNotebook';
import { hasFirstSide } from '../../components/drafts/captureRoutes';
import { DiscardGuard } from '../../components/drafts/DiscardGuard';
import { useDraft } from '../../components/drafts/useDraft';
import { Field } from '../../components/layout/Field';
import { Screen } from '../../components/layout/Screen';
import { ScrollingBody } from '../../components/layout/ScrollingBody';
import { ManyNamesField, OneNameField } from '../../components/names/NameFields';
import { useOfferedNames } from '../../components/names/useOfferedNames';
import { useSubjectChange } from '../../components/names/useSubjectChange';
import { hasAnswerSection } from '../../notebook/items/answers';
import { splitTags } from '../../notebook/text/cleaning';

export function MetadataScreen() {
  const { t } = useTranslation();
  const { showAnswer } = useNotebook();
  const { draft, isSaving, warning } = useDraft();
  // The order is fixed at the start, so that nothing moves when a photo is added or removed.
  const [isTyped] = useState(!draft.sides.some(({ kind }) => kind === 'question'));
  const [hadAnswer] = useState(() => hasAnswerSection({ ...draft.values, sides: draft.sides }));
  const [hadNote] = useState(draft.values.note !== '');
  const hidesAnswer = draft.hidesAnswer && (hadAnswer || hadNote);

  const { values, change, field, focus, submit } = useMetadataForm(draft);
  const offered = useOfferedNames();
  const withSubject = useSubjectChange(values, offered.contentsOf);

  /** @param {'questionText' | 'subject' | 'answerText' | 'learningContent' | 'note'} name */
  const textField = (name) => ({
    ...field(name),
    label: t(`fields.${name}`),
    readOnly: isSaving,
    value: values[name],
    onChangeText: (/** @type {string} */ text) => change({ [name]: text }),
  });

  /**
   * @param {'reasons' | 'tags'} name
   * @param {'newReason' | 'newTag'} typedName
   */
  const namesField = (name, typedName) => ({
    ...field(name),
    label: t(`fields.${name}`),
    readOnly: isSaving,
    offered: offered[name],
    chosen: values[name],
    value: values[typedName],
    onChangeText: (/** @type {string} */ text) => change({ [typedName]: text }),
    /** @type {(chosen: string[], typed: string) => void} */
    onChoose: (chosen, typed) => change({ [name]: chosen, [typedName]: typed }),
  });

  const questionText = (
    <Field
      multiline
      autoFocus={isTyped && !values.questionText}
      hint={isTyped ? undefined : t('form.optional')}
      {...textField('questionText')}
    />
  );
  const title = draft.isEdit ? 'form.editTitle' : 'form.newTitle';

  return (
    <Screen
      title={t(draft.isForAnswer ? 'content.addAnswer' : title)}
      isLocked={isSaving}
      footer={<SaveButtons draft={draft} warning={warning} submit={submit} />}
    >
      <ScrollingBody isDense>
        {isTyped && questionText}
        <ImageStrip kind="question" sides={draft.sides} />
        <NothingHidden draft={draft} onTypeAnswer={() => focus('answerText')} />
        {hidesAnswer ? (
          <Button
            look="quiet"
            icon="eye-outline"
            label={t('form.showAnswer')}
            onPress={showAnswer}
          />
        ) : (
          <>
            <Field
              multiline
              autoFocus={draft.isForAnswer && !hadAnswer}
              hint={t('form.hiddenUntilReveal')}
              {...textField('answerText')}
            />
            <ImageStrip kind="answer" sides={draft.sides} />
          </>
        )}
        <OneNameField
          placeholder={t('form.subjectPlaceholder')}
          offered={offered.subjects}
          {...textField('subject')}
          onChangeText={(subject) => change(withSubject(subject))}
        />
        <OneNameField
          placeholder={t('form.learningContentPlaceholder')}
          offered={offered.contentsOf(values.subject)}
          {...textField('learningContent')}
        />
        <ManyNamesField
          placeholder={t('form.reasonsPlaceholder')}
          {...namesField('reasons', 'newReason')}
        />
        <ManyNamesField
          placeholder={t('form.tagsPlaceholder')}
          autoCapitalize="none"
          split={splitTags}
          {...namesField('tags', 'newTag')}
        />
        {!isTyped && questionText}
        {!hidesAnswer && (
          <Field multiline hint={t('form.hiddenUntilReveal')} {...textField('note')} />
        )}
      </ScrollingBody>
      <DiscardGuard draft={draft} staysInDraft={hasFirstSide(draft)} />
    </Screen>
  );
}
