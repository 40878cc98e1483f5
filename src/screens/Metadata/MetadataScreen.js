import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Field } from './Field';
import { ImageStrip } from './ImageStrip';
import { ManyNamesField, OneNameField } from './NameFields';
import { useMetadataForm } from './useMetadataForm';
import { useOfferedNames } from './useOfferedNames';
import { Button } from '../../components/controls/Button';
import { useNotebook } from '../../components/data/useNotebook';
import { DiscardGuard } from '../../components/drafts/DiscardGuard';
import { useDraft } from '../../components/drafts/useDraft';
import { useTask } from '../../components/hooks/useTask';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScrollingPage } from '../../components/layout/ScrollingPage';
import { cleanFields } from '../../notebook/items/fields';

export function MetadataScreen() {
  const navigation = useNavigation();
  const notebook = useNotebook();
  const { draft, warning } = useDraft();
  const saving = useTask();
  const [startsBlank] = useState(draft.sides.length === 0 && !draft.values.questionText);

  async function save() {
    await notebook.save();
    Keyboard.dismiss();
    navigation.dispatch(
      draft.isEdit
        ? StackActions.popTo('Item', { itemId: draft.itemId })
        : StackActions.popTo('Tabs', { screen: 'Today' }),
    );
  }

  const { values, change, field, submit } = useMetadataForm(draft, () => saving.run(save));
  const offered = useOfferedNames(values.subject);

  /** @param {'questionText' | 'subject' | 'answerText' | 'learningContent' | 'note'} name */
  const textField = (name) => ({
    ...field(name),
    value: values[name],
    onChangeText: (/** @type {string} */ text) => change({ [name]: text }),
  });

  /**
   * @param {'reasons' | 'tags'} name
   * @param {'newReason' | 'newTag'} typedName
   */
  const namesField = (name, typedName) => ({
    ...field(name),
    offered: offered?.[name] ?? [],
    chosen: values[name],
    value: values[typedName],
    onChangeText: (/** @type {string} */ text) => change({ [typedName]: text }),
    /** @type {(chosen: string[], typed: string) => void} */
    onChoose: (chosen, typed) => change({ [name]: chosen, [typedName]: typed }),
    onEnter() {
      // What breaks a limit stays in the box, where it can be mended.
      if (!field(name).error) {
        change({ [name]: cleanFields(values)[name], [typedName]: '' });
      }
    },
  });

  return (
    <Screen
      title={draft.isEdit ? 'Edit mistake' : 'New mistake'}
      footer={
        <>
          <Notice message={saving.error ?? warning} />
          <Button look="main" label="Save" isBusy={saving.isBusy} onPress={submit} />
        </>
      }
    >
      <ScrollingPage>
        <View style={styles.side}>
          <ImageStrip kind="question" sides={draft.sides} />
          <Field
            multiline
            label="Question text"
            autoFocus={startsBlank}
            {...textField('questionText')}
          />
        </View>
        <OneNameField
          label="Subject"
          hint="Required"
          placeholder="Pick or type one"
          offered={offered?.subjects ?? []}
          {...textField('subject')}
        />
        <View style={styles.side}>
          <Field
            multiline
            label="Answer text"
            hint="Hidden until Reveal"
            {...textField('answerText')}
          />
          <ImageStrip kind="answer" sides={draft.sides} />
        </View>
        <OneNameField
          label="Learning content"
          placeholder="The topic or chapter"
          offered={offered?.learningContents ?? []}
          {...textField('learningContent')}
        />
        <ManyNamesField
          label="Reasons"
          placeholder="Why did it go wrong?"
          {...namesField('reasons', 'newReason')}
        />
        <ManyNamesField
          label="Tags"
          placeholder="Separate them with commas"
          autoCapitalize="none"
          {...namesField('tags', 'newTag')}
        />
        <Field multiline label="Note" hint="Hidden until Reveal" {...textField('note')} />
      </ScrollingPage>
      <DiscardGuard isEdit={draft.isEdit} />
    </Screen>
  );
}

const styles = StyleSheet.create({ side: { gap: 12 } });
