import { createContext, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { logUnexpected } from '../../notebook/NotebookError';
import { formatTime } from '../language/dates';
import { ChoiceSheet } from '../sheets/ChoiceSheet';

/** @import { Opener } from '../../notebook/createOpener' */
/** @import { SetAside } from '../../notebook/ports' */

export const OpenerContext = createContext(/** @type {Opener} */ (/** @type {unknown} */ (null)));

/**
 * The way back to a notebook that has been set aside. Shows nothing while there is none.
 * @param {{ control: (props: { label: string, onPress: () => void }) => import('react').ReactNode }} props
 */
export function SetAsideNotebooks({ control }) {
  const { t } = useTranslation();
  const { listSetAside, open } = use(OpenerContext);
  const [notebooks, setNotebooks] = useState(/** @type {SetAside[]} */ ([]));
  const [isChoosing, setIsChoosing] = useState(false);
  useEffect(() => {
    listSetAside().then(setNotebooks, logUnexpected);
  }, [listSetAside, isChoosing]);

  return (
    notebooks.length > 0 && (
      <>
        {control({ label: t('trouble.bringBack'), onPress: () => setIsChoosing(true) })}
        {isChoosing && (
          <ChoiceSheet
            title={t('trouble.bringBack')}
            detail={t('trouble.bringBackDetail')}
            options={notebooks.map(({ id, time }) => ({
              id,
              label: time
                ? t('trouble.setAsideOn', { time: formatTime(t, time) })
                : t('trouble.setAsideEarlier'),
            }))}
            onChoose={(setAsideId) => {
              setIsChoosing(false);
              open({ setAsideId });
            }}
            onClose={() => setIsChoosing(false)}
          />
        )}
      </>
    )
  );
}
