import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameEditor } from './NameEditor';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { useRead } from '../../components/data/useRead';
import { Swatch } from '../../components/items/SubjectLabel';
import { List } from '../../components/layout/List';
import { Message } from '../../components/layout/Message';
import { Screen } from '../../components/layout/Screen';

/** @import { ListedName } from '../../notebook/names/nameQueries' */

/**
 * The subjects, learning contents, reasons or tags, with how many items use each.
 * @param {ScreenProps<'Names'>} props
 */
export function NamesScreen({ route }) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const names = useRead('readNameList', kind);
  const [editing, setEditing] = useState(/** @type {{ old?: ListedName } | null} */ (null));

  return (
    <Screen
      title={t(`names.titles.${kind}`)}
      footer={<Button icon="plus" label={t(`names.new.${kind}`)} onPress={() => setEditing({})} />}
    >
      {names?.length === 0 ? (
        <Message icon="tag-outline" title={t('names.empty')} detail={t('names.emptyDetail')} />
      ) : (
        <List
          data={names}
          keyExtractor={({ id }) => id}
          renderItem={({ item: old }) => {
            const count = t('counts.items', { count: old.count });
            return (
              <ListRow
                aria-label={[old.name, old.subject, count].filter(Boolean).join(', ')}
                leading={old.colour && <Swatch colour={old.colour} size={14} />}
                label={old.name}
                detail={old.subject}
                value={count}
                onPress={() => setEditing({ old })}
              />
            );
          }}
        />
      )}
      {editing && names && (
        <NameEditor kind={kind} names={names} old={editing.old} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
