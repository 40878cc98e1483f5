import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WaysOut } from './WaysOut';
import { Message } from '../../components/layout/Message';

/** @import { NotOpen, Opener } from '../../notebook/createOpener' */

// An ordinary start is over well before this, and shows nothing.
const SLOW_MS = 1500;

function SlowStart() {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isSlow && (
      <Message icon="timer-sand" title={t('trouble.opening')} detail={t('trouble.openingDetail')} />
    )
  );
}

/**
 * Stands in for the app until the notebook is open, and says why if it is not.
 * @param {{ opening: NotOpen, onOpen: Opener['open'] }} props
 */
export function OpeningScreen({ opening, onOpen }) {
  const { t } = useTranslation();
  switch (opening.status) {
    case 'opening':
      return <SlowStart />;
    case 'waiting':
      return (
        <Message icon="tab" title={t('trouble.otherTab')} detail={t('trouble.otherTabDetail')} />
      );
    case 'failed':
      return <WaysOut error={opening.error} onOpen={onOpen} />;
  }
}
