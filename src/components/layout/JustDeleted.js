import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Status } from './Status';
import { Button } from '../controls/Button';
import { Notice } from '../controls/Notice';
import { useNotebook } from '../data/useNotebook';
import { useMessage } from '../hooks/useMessage';
import { useTask } from '../hooks/useTask';
import { GUTTER, themedStyles } from '../theme';

/** @typedef {{ ids: string[], canUndo: boolean }} Deletion */

const DeletionContext = createContext(/** @type {Deletion | null} */ (null));
const ShowContext = createContext(/** @type {(deletion: Deletion | null) => void} */ (() => {}));

/**
 * Holds the last deletion for a moment, since the screen that made it may be gone by then.
 * @param {{ children: import('react').ReactNode }} props
 */
export function JustDeletedProvider({ children }) {
  const [deletion, show] = useMessage(undefined, { isBrief: true });
  return (
    <ShowContext value={show}>
      <DeletionContext value={deletion}>{children}</DeletionContext>
    </ShowContext>
  );
}

export const useShowDeletion = () => use(ShowContext);

/** @param {Deletion} deletion */
function Bar({ ids, canUndo }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { restoreItems } = useNotebook();
  const show = useShowDeletion();
  const task = useTask();
  const undo = () => task.run(() => restoreItems(ids).then(() => show(null)));

  return (
    <View style={styles.bar}>
      <Notice message={task.error} />
      <Status message={t('deleted.done', { count: ids.length })}>
        {canUndo && (
          <Button
            look="quiet"
            label={t('common.undo')}
            icon="undo"
            isBusy={task.isBusy}
            onPress={undo}
          />
        )}
      </Status>
    </View>
  );
}

/** Says what has just been deleted, and offers Undo. */
export function JustDeleted() {
  const deletion = use(DeletionContext);
  return deletion && <Bar {...deletion} />;
}

const useStyles = themedStyles((colours) => ({
  bar: {
    justifyContent: 'center',
    minHeight: 52,
    paddingStart: GUTTER,
    paddingEnd: 6,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.raised,
  },
}));
