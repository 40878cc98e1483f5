import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { useNotebook } from '../../components/data/useNotebook';
import { leaveDraft, openPage } from '../../components/drafts/captureRoutes';
import { useLatest } from '../../components/hooks/useLatest';
import { useTask } from '../../components/hooks/useTask';
import { Notice } from '../../components/layout/Notice';
import { pageOf } from '../../notebook/drafts/nextOnPage';
import { faultOf } from '../../notebook/NotebookError';

/**
 * Save, and for a new question from a photo, Save and next.
 * @param {object} props
 * @param {import('../../notebook/drafts/drafts').Draft} props.draft
 * @param {string | null} props.warning
 * @param {(onValid: () => Promise<void>) => unknown} props.submit
 */
export function SaveButtons({ draft, warning, submit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const task = useTask();
  const [goesOn, setGoesOn] = useState(false);

  /** @param {boolean} wantsNext */
  async function save(wantsNext) {
    setGoesOn(wantsNext);
    Keyboard.dismiss();
    await (wantsNext ? notebook.saveAndNext() : notebook.save());
    const { draft: next } = notebook.getDraftState();
    const leave = draft.isEdit
      ? leaveDraft(draft)
      : StackActions.popTo('Tabs', { screen: 'Today' });
    navigation.dispatch(next ? openPage(next) : leave);
  }

  // Back from the paywall, the same save is tried once more. If the limit still holds, it says so.
  const isBlocked = useRef(false);
  const retry = useLatest(() => task.run(() => save(goesOn)));
  useFocusEffect(
    useCallback(() => {
      if (isBlocked.current) {
        isBlocked.current = false;
        retry.current();
      }
    }, [retry]),
  );

  /** @param {unknown} error */
  function offerSubscription(error) {
    if (faultOf(error)?.code !== 'item-limit') {
      throw error;
    }
    isBlocked.current = true;
    navigation.navigate('Paywall', { limit: 'items' });
  }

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
        {!draft.isEdit && pageOf(draft) && (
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
