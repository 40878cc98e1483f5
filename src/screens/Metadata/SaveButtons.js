import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { useNotebook } from '../../components/data/useNotebook';
import { firstEditorOf, leaveDraft, leaveForToday } from '../../components/drafts/captureRoutes';
import { useTask } from '../../components/hooks/useTask';
import { usePaywall } from '../../components/subscription/usePaywall';
import { mainSideOf } from '../../notebook/drafts/drafts';

/**
 * Save, and for a new question from a photo, Save and next.
 * @param {object} props
 * @param {import('../../notebook/drafts/drafts').OpenDraft} props.draft
 * @param {string | null} props.warning
 * @param {(onValid: () => Promise<void>) => unknown} props.submit
 */
export function SaveButtons({ draft, warning, submit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const task = useTask(draft.cuts);
  const [goesOn, setGoesOn] = useState(false);

  /** @param {boolean} wantsNext */
  async function save(wantsNext) {
    setGoesOn(wantsNext);
    Keyboard.dismiss();
    await (wantsNext ? notebook.saveAndNext() : notebook.save());
    const { draft: next } = notebook.getDraftState();
    const leave = draft.isEdit ? leaveDraft : leaveForToday;
    navigation.dispatch(next ? StackActions.popTo('Editor', firstEditorOf(next)) : leave);
  }

  const offerSubscription = usePaywall(() => task.run(() => save(goesOn)));

  /** @param {boolean} wantsNext */
  const saves = (wantsNext) => ({
    style: styles.button,
    isBusy: task.isBusy && goesOn === wantsNext,
    onPress: () => submit(() => task.run(() => save(wantsNext).catch(offerSubscription))),
  });

  return (
    <>
      <Notice message={task.error ?? warning} />
      <View style={styles.buttons}>
        {!draft.isEdit && mainSideOf(draft) && (
          <Button label={t('form.saveAndNext')} {...saves(true)} />
        )}
        <Button look="main" label={t('common.save')} {...saves(false)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
