import { Message } from '../components/layout/Message';
import { NotebookError } from '../notebook/NotebookError';

/** @typedef {{ status: 'opening' | 'waiting' } | { status: 'failed', error: unknown }} Opening */

/**
 * Stands in for the app until the notebook is open, and says why if it is not.
 * @param {{ opening: Opening }} props
 */
export function OpeningScreen({ opening }) {
  switch (opening.status) {
    case 'opening':
      return null;
    case 'waiting':
      return (
        <Message
          icon="tab"
          title="Open in another tab"
          detail="To keep your notebook safe, one tab uses it at a time. Close the other tab and it will open here."
        />
      );
    case 'failed': {
      const cause =
        opening.error instanceof NotebookError
          ? opening.error.message
          : 'The device may be out of storage, or the notebook may be damaged. Free some space, then restart the app.';
      return (
        <Message
          icon="book-alert-outline"
          title="Your notebook could not be opened"
          detail={`${cause} Nothing has been changed or deleted.`}
        />
      );
    }
  }
}
