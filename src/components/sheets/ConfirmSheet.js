import { Sheet } from './Sheet';
import { Button } from '../controls/Button';
import { Notice } from '../controls/Notice';
import { useTask } from '../hooks/useTask';

/**
 * Asks before something is lost for good. If `onConfirm` fails, the sheet stays and says so.
 *
 * @param {import('react').ComponentProps<typeof Sheet> & {
 *   confirmLabel: string,
 *   onConfirm: () => Promise<unknown>,
 * }} props
 */
export function ConfirmSheet({ confirmLabel, onConfirm, onClose, children, ...sheet }) {
  const task = useTask();
  return (
    <Sheet {...sheet} onClose={() => task.isBusy || onClose()}>
      {children}
      <Notice message={task.error} />
      <Button
        look="danger"
        label={confirmLabel}
        isBusy={task.isBusy}
        onPress={() => task.run(onConfirm)}
      />
    </Sheet>
  );
}
