import { faultOf } from '../../notebook/NotebookError';

/**
 * @param {import('i18next').TFunction} t
 * @param {unknown} error A thrown error, or a field's fault.
 * @returns {string | null} Null without one.
 */
export function describeError(t, error) {
  const fault = faultOf(error);
  if (fault) {
    return t(`errors.${fault.code}`, { replace: fault.details });
  }
  return error ? t('errors.unexpected') : null;
}
