import { useState } from 'react';

import { Button } from '../../components/controls/Button';
import { useNotebook } from '../../components/data/useNotebook';
import { WaitingDraftSheet } from '../../components/drafts/WaitingDraftSheet';

/** @import { Draft } from '../../notebook/drafts/drafts' */

/**
 * A button that begins a draft, and first asks about one that waits.
 * @param {Omit<import('react').ComponentProps<typeof Button>, 'onPress'> & {
 *   begin: () => Promise<void>,
 *   run: import('../../components/hooks/useTask').RunTask,
 * }} props
 */
export function DraftButton({ begin, run, ...button }) {
  const notebook = useNotebook();
  const [waiting, setWaiting] = useState(/** @type {Draft | null} */ (null));
  const close = () => setWaiting(null);

  function press() {
    const { draft, hasWork } = notebook.getDraftState();
    return hasWork ? setWaiting(draft) : run(begin);
  }

  return (
    <>
      <Button {...button} onPress={press} />
      {waiting && (
        <WaitingDraftSheet
          draft={waiting}
          onDiscarded={() => begin().then(close)}
          onClose={close}
        />
      )}
    </>
  );
}
