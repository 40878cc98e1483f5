import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColourChoice } from './ColourChoice';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { Text } from '../../components/controls/Text';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useTask } from '../../components/hooks/useTask';
import { Field } from '../../components/layout/Field';
import { Sheet } from '../../components/sheets/Sheet';
import { validName } from '../../notebook/names/nameQueries';
import { nameKey } from '../../notebook/text/cleaning';

/** @import { ListedName } from '../../notebook/names/nameQueries' */

/**
 * The form for one name.
 * @param {object} props
 * @param {import('../../notebook/names/kinds').NameKind} props.kind
 * @param {ListedName} [props.old]
 * @param {ListedName[]} props.others Those that it could be merged into.
 * @param {(into?: ListedName) => void} props.onMerge
 * @param {() => void} props.onDelete
 * @param {() => void} props.onClose
 */
export function NameSheet({ kind, old, others, onMerge, onDelete, onClose }) {
  const { t } = useTranslation();
  const notebook = useNotebook();

  const subjects = useRead('readNames')?.subjects ?? [];
  const [name, setName] = useState(old?.name ?? '');
  const [colour, setColour] = useState(old?.colour);
  const [chosenSubjectId, setSubjectId] = useState(old?.subjectId);
  const subjectId = chosenSubjectId ?? subjects[0]?.id;
  const task = useTask([name, subjectId]);
  const isContent = kind === 'learningContents';

  async function save() {
    const key = nameKey(validName(kind, name));
    const sameName = old && others.find((other) => nameKey(other.name) === key);
    if (sameName) {
      return onMerge(sameName);
    }
    const own = isContent ? { subjectId } : kind === 'subjects' && colour ? { colour } : {};
    await notebook.saveName(kind, { name, ...own }, old);
    onClose();
  }

  if (isContent && !subjectId) {
    return (
      <Sheet title={t(`names.new.${kind}`)} detail={t('names.subjectFirst')} onClose={onClose} />
    );
  }
  return (
    <Sheet
      title={old?.name ?? t(`names.new.${kind}`)}
      action={{ label: t('common.save'), onPress: () => task.run(save) }}
      onClose={onClose}
    >
      <Field
        label={t('names.name')}
        autoFocus={!old}
        returnKeyType="done"
        value={name}
        error={task.error}
        onChangeText={setName}
        onSubmitEditing={() => task.run(save)}
      />
      {kind === 'subjects' && <ColourChoice value={colour} onChange={setColour} />}
      {isContent && !old && (
        <>
          <Text variant="label">{t('fields.subject')}</Text>
          <View role="radiogroup" aria-label={t('fields.subject')} style={styles.row}>
            {subjects.map(({ id, name: label }) => (
              <Chip
                key={id}
                role="radio"
                aria-checked={id === subjectId}
                isOn={id === subjectId}
                label={label}
                onPress={() => setSubjectId(id)}
              />
            ))}
          </View>
        </>
      )}
      {old && (
        <View style={styles.row}>
          {others.length > 0 && (
            <Button
              look="quiet"
              icon="call-merge"
              label={t('names.merge')}
              style={styles.grow}
              onPress={() => onMerge()}
            />
          )}
          <Button
            look="quiet"
            icon="trash-can-outline"
            label={t('common.delete')}
            style={styles.grow}
            onPress={onDelete}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  grow: { flexGrow: 1 },
});
