import { WaitingDraft } from './WaitingDraft';
import { Sheet } from '../sheets/Sheet';

/**
 * There is one draft at a time, so starting another asks about the one that waits.
 * @param {import('react').ComponentProps<typeof WaitingDraft> & { onClose: () => void }} props
 */
export function WaitingDraftSheet({ onClose, ...draft }) {
  return (
    <Sheet title="Finish this one first?" onClose={onClose}>
      <WaitingDraft {...draft} />
    </Sheet>
  );
}
