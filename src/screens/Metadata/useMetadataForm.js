import { useFocusEffect } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { useFormik } from 'formik';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotebook } from '../../components/data/useNotebook';
import { useLatest } from '../../components/hooks/useLatest';
import { describeError } from '../../components/language/describeError';
import { faultsIn } from '../../notebook/items/fields';

/** @import { TextInput } from 'react-native' */
/** @import { Fields, FormValues } from '../../notebook/items/fields' */

/** @type {(keyof Fields)[]} */
const TOP_TO_BOTTOM = [
  'questionText',
  'answerText',
  'subject',
  'learningContent',
  'reasons',
  'tags',
  'note',
];

/**
 * Formik holds the values while the form is in front, and each change is copied to the draft.
 *
 * @param {import('../../notebook/drafts/drafts').OpenDraft} draft
 */
export function useMetadataForm(draft) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const inputs = useRef(/** @type {Partial<Record<keyof Fields, TextInput | null>>} */ ({}));

  // Formik submits and validates a moment late, which would leave the form live after Save, and
  // render it again after each key.
  const { values, submitCount, setValues, submitForm } = useFormik({
    initialValues: draft.values,
    validateOnChange: false,
    onSubmit() {},
  });
  const latest = useLatest(values);
  const faults = faultsIn(values, draft.sides);

  useEffect(() => {
    notebook.setValues(values);
  }, [notebook, values]);

  // Back in front: the Editor has closed, and the Add sheet may have pasted text.
  useFocusEffect(
    useCallback(() => {
      const current = notebook.getDraftState().draft;
      if (current) {
        if (!dequal(current.values, latest.current)) {
          setValues(current.values);
        }
        notebook.openSide(null);
      }
    }, [notebook, latest, setValues]),
  );

  return {
    values,

    /** @param {Partial<FormValues>} changes */
    change(changes) {
      if (!notebook.getDraftState().isSaving) {
        setValues((current) => ({ ...current, ...changes }));
      }
    },

    /** @param {keyof Fields} name */
    focus: (name) => inputs.current[name]?.focus(),

    /** @param {() => Promise<void>} onValid */
    submit(onValid) {
      const first = TOP_TO_BOTTOM.find((name) => name in faults);
      if (first) {
        inputs.current[first]?.focus();
        return submitForm();
      }
      notebook.setValues(values);
      return onValid();
    },

    /**
     * The props that tie an input to a field. A field that is merely empty is not scolded before
     * the first Save.
     * @param {keyof Fields} name
     */
    field: (name) => ({
      ref(/** @type {TextInput | null} */ input) {
        inputs.current[name] = input;
      },
      error: submitCount > 0 || values[name] !== '' ? describeError(t, faults[name]) : null,
    }),
  };
}
