import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/controls/Notice';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useTask } from '../../components/hooks/useTask';
import { describeError } from '../../components/language/describeError';
import { ManyNamesField, OneNameField } from '../../components/names/NameFields';
import { useOfferedNames } from '../../components/names/useOfferedNames';
import { useSubjectChange } from '../../components/names/useSubjectChange';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { faultsInRetagging } from '../../notebook/items/retag';
import { splitTags } from '../../notebook/text/cleaning';

/** @import { Retagging } from '../../notebook/items/retag' */

/** @type {Omit<Retagging, 'subject'> & { typedRemoval: string }} */
const NO_CHANGE = { tags: [], newTag: '', removedTags: [], typedRemoval: '', learningContent: '' };

/** @param {{ ids: string[], onDone: (changedCount: number) => void, onClose: () => void }} props */
export function RetagSheet({ ids, onDone, onClose }) {
  const { t } = useTranslation();
  const notebook = useNotebook();

  const offered = useOfferedNames();
  const shared = useRead('readSharedNames', ids);
  const [changes, setChanges] = useState(
    /** @type {typeof NO_CHANGE & { subject?: string }} */ (NO_CHANGE),
  );
  const [isAsking, setIsAsking] = useState(false);

  const task = useTask(changes);
  const values = { subject: shared?.subject ?? '', ...changes };
  const withSubject = useSubjectChange(values, offered.contentsOf);
  const faults = faultsInRetagging(values);
  /** @param {Partial<typeof values>} more */
  const change = (more) => setChanges({ ...changes, ...more });
  const removedTags = [...values.removedTags, ...splitTags(values.typedRemoval)];
  function save() {
    // A field's fault shows beside it already.
    if (!Object.values(faults).some(Boolean)) {
      task.run(() => notebook.retag(ids, { ...values, removedTags }).then(onDone));
    }
  }

  if (isAsking) {
    return (
      <ConfirmSheet
        title={t('draft.discardEdit')}
        confirmLabel={t('common.discard')}
        closeLabel={t('common.keepEditing')}
        onConfirm={async () => onClose()}
        onClose={() => setIsAsking(false)}
      />
    );
  }
  return (
    <Sheet
      title={t('select.retagTitle', { count: ids.length })}
      action={{ label: t('common.save'), isBusy: task.isBusy, onPress: save }}
      onClose={() => (dequal(changes, NO_CHANGE) ? onClose() : setIsAsking(true))}
    >
      <Notice message={task.error} />
      <ManyNamesField
        label={t('select.addTags')}
        placeholder={t('form.tagsPlaceholder')}
        autoCapitalize="none"
        split={splitTags}
        offered={offered.tags}
        chosen={values.tags}
        value={values.newTag}
        error={describeError(t, faults.tags)}
        onChangeText={(newTag) => change({ newTag })}
        onChoose={(tags, newTag) => change({ tags, newTag })}
      />
      {shared && shared.tags.length > 0 && (
        <ManyNamesField
          label={t('select.removeTags')}
          placeholder={t('form.subjectPlaceholder')}
          autoCapitalize="none"
          split={splitTags}
          offered={shared.tags}
          chosen={values.removedTags}
          value={values.typedRemoval}
          onChangeText={(typedRemoval) => change({ typedRemoval })}
          onChoose={(chosen, typedRemoval) => change({ removedTags: chosen, typedRemoval })}
        />
      )}
      <OneNameField
        label={t('fields.subject')}
        placeholder={t('select.unchanged')}
        offered={offered.subjects}
        value={values.subject}
        error={describeError(t, faults.subject)}
        onChangeText={(subject) => change(withSubject(subject))}
      />
      <OneNameField
        label={t('fields.learningContent')}
        placeholder={t('select.unchanged')}
        offered={offered.contentsOf(values.subject)}
        value={values.learningContent}
        error={describeError(t, faults.learningContent)}
        onChangeText={(learningContent) => change({ learningContent })}
      />
    </Sheet>
  );
}
