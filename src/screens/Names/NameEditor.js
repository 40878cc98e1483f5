import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from './NameSheet';
import { useNotebook } from '../../components/data/useNotebook';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';

/** @import { ListedName } from '../../notebook/names/nameQueries' */
/** @typedef {{ at: 'form' | 'choosing' | 'moving' | 'deleting' } | { at: 'merging', into: ListedName }} Step */

/**
 * The sheets that create or change one name. Merging and deleting ask first.
 * @param {object} props
 * @param {import('../../notebook/names/kinds').NameKind} props.kind
 * @param {ListedName[]} props.names
 * @param {ListedName} [props.old] Without it, a name is created.
 * @param {() => void} props.onClose
 */
export function NameEditor({ kind, names, old, onClose }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const [step, setStep] = useState(/** @type {Step} */ ({ at: 'form' }));
  const others = names.filter(
    ({ id, subjectId }) => id !== old?.id && subjectId === old?.subjectId,
  );
  const back = () => setStep({ at: 'form' });

  if (!old || step.at === 'form') {
    const mustMove = kind === 'subjects' && Boolean(old?.count);
    return (
      <NameSheet
        kind={kind}
        old={old}
        others={others}
        onMerge={(into) => setStep(into ? { at: 'merging', into } : { at: 'choosing' })}
        onDelete={() => setStep({ at: mustMove ? 'moving' : 'deleting' })}
        onClose={onClose}
      />
    );
  }

  const { name, count, contentCount = 0 } = old;
  const unused =
    contentCount > 0 ? t('names.unusedWithContent', { count: contentCount }) : t('names.unused');
  switch (step.at) {
    case 'merging':
      return (
        <ConfirmSheet
          title={t('names.mergeTitle', { name, into: step.into.name })}
          detail={t('names.mergeDetail', { name, into: step.into.name, count })}
          confirmLabel={t('names.merge')}
          onConfirm={() => notebook.mergeNames(kind, old, step.into).then(onClose)}
          onClose={back}
        />
      );
    case 'deleting':
      return (
        <ConfirmSheet
          title={t('names.deleteTitle', { name })}
          detail={count > 0 ? t('names.deleteDetail', { count }) : unused}
          confirmLabel={t('common.delete')}
          onConfirm={() => notebook.deleteName(kind, old).then(onClose)}
          onClose={back}
        />
      );
    default:
      return (
        <ChoiceSheet
          title={step.at === 'moving' ? t('names.moveTitle', { count }) : t('names.mergeInto')}
          detail={
            step.at === 'moving'
              ? t(others.length > 0 ? 'names.moveDetail' : 'names.nowhereToMove')
              : undefined
          }
          options={others.map((other) => ({ id: other, label: other.name }))}
          onChoose={(into) => setStep({ at: 'merging', into })}
          onClose={back}
        />
      );
  }
}
