import { Sheet } from './Sheet';
import { Button } from '../controls/Button';
import { useTask } from '../hooks/useTask';
import { Notice } from '../layout/Notice';

/**
 * Asks before something is lost for good. If `onConfirm` fails, the sheet stays and says so.
 *
 * @param {Omit<import('react').ComponentProps<typeof Sheet>, 'children'> & {
 *   confirmLabel: string,
 *   onConfirm: () => Promise<unknown>,
 * }} props
 */
export function ConfirmSheet({ confirmLabel, onConfirm, ...sheet }) {
  const task = useTask();
  return (
    <Sheet {...sheet}>
      <Notice message={task.error} />
      <Button look="danger" label={confirmLabel} onPress={() => task.run(onConfirm)} />
    </Sheet>
  );
}
