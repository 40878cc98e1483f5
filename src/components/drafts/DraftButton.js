import { useState } from 'react';

import { WaitingDraftSheet } from './WaitingDraftSheet';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { useNotebook } from '../data/useNotebook';

/** @import { OpenDraft as Draft } from '../../notebook/drafts/drafts' */

/**
 * A button that begins a draft, and first asks about one that waits.
 * @param {object} props
 * @param {string} props.label
 * @param {import('../controls/Icon').IconName} props.icon
 * @param {'plain' | 'quiet' | 'icon'} [props.look]
 * @param {() => Promise<void>} props.begin
 * @param {import('../hooks/useTask').RunTask} props.run
 */
export function DraftButton({ begin, run, look, ...button }) {
  const notebook = useNotebook();
  const [waiting, setWaiting] = useState(/** @type {Draft | null} */ (null));
  const close = () => setWaiting(null);

  function press() {
    const { draft, hasWork } = notebook.getDraftState();
    return hasWork ? setWaiting(draft) : run(begin);
  }

  return (
    <>
      {look === 'icon' ? (
        <IconButton {...button} onPress={press} />
      ) : (
        <Button {...button} look={look} onPress={press} />
      )}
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
