import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { useNotebook } from '../../components/data/useNotebook';
import { Sheet } from '../../components/sheets/Sheet';

/**
 * Appears when an open notebook turns out to be damaged.
 * @param {{ onGiveUp: () => void }} props
 */
export function DamageSheet({ onGiveUp }) {
  const { t } = useTranslation();
  const { onDamage } = useNotebook();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => onDamage(() => setIsShown(true)), [onDamage]);

  return (
    isShown && (
      <Sheet
        title={t('trouble.damaged')}
        detail={t('trouble.damagedDetail')}
        closeLabel={t('trouble.carryOn')}
        onClose={() => setIsShown(false)}
      >
        <Button label={t('trouble.seeWaysOut')} onPress={onGiveUp} />
      </Sheet>
    )
  );
}
