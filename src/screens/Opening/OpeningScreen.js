import { useTranslation } from 'react-i18next';

import { WaysOut } from './WaysOut';
import { Message } from '../../components/layout/Message';

/** @import { NotOpen, Opener } from '../../notebook/createOpener' */

/**
 * Stands in for the app until the notebook is open, and says why if it is not.
 * @param {{ opening: NotOpen, onOpen: Opener['open'] }} props
 */
export function OpeningScreen({ opening, onOpen }) {
  const { t } = useTranslation();
  switch (opening.status) {
    case 'opening':
      return null;
    case 'waiting':
      return (
        <Message icon="tab" title={t('trouble.otherTab')} detail={t('trouble.otherTabDetail')} />
      );
    case 'failed':
      return <WaysOut error={opening.error} onOpen={onOpen} />;
  }
}
