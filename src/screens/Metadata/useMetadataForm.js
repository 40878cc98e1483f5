import { useFocusEffect } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotebook } from '../../components/data/useNotebook';
import { describeError } from '../../components/language/describeError';
import { faultsIn } from '../../notebook/items/fields';

/** @import { TextInput } from 'react-native' */
/** @import { Fields, FormValues } from '../../notebook/items/fields' */

/** @type {(keyof Fields)[]} */
const TOP_TO_BOTTOM = [
  'questionText',
  'subject',
  'learningContent',
  'reasons',
  'tags',
  'answerText',
  'note',
];

/**
 * Formik holds the values while the form is in front, and each change is copied to the draft.
 *
 * @param {import('../../notebook/drafts/drafts').Draft} draft
 */
export function useMetadataForm(draft) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const inputs = useRef(/** @type {Partial<Record<keyof Fields, TextInput | null>>} */ ({}));

  /** @param {FormValues} values */
  const validate = (values) => faultsIn(values, draft.sides);

  // Formik submits a moment after the tap, which would leave the form live in between.
  const formik = useFormik({ initialValues: draft.values, validate, onSubmit() {} });
  const { values, errors, submitCount, setValues, validateForm } = formik;

  useEffect(() => {
    notebook.setValues(values);
  }, [notebook, values]);

  useEffect(() => {
    validateForm();
  }, [validateForm, draft.sides]);

  // Back in front: the Editor has closed, and the Add sheet may have pasted text.
  useFocusEffect(
    useCallback(() => {
      const current = notebook.getDraftState().draft;
      if (current) {
        setValues(current.values);
        notebook.openSide(null);
      }
    }, [notebook, setValues]),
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
      const faults = validate(values);
      const first = TOP_TO_BOTTOM.find((name) => name in faults);
      if (first) {
        inputs.current[first]?.focus();
        return formik.submitForm();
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
      error: submitCount > 0 || values[name] !== '' ? describeError(t, errors[name]) : null,
    }),
  };
}
