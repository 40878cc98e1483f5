import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { useBackGuard } from '../hooks/useBackGuard';

/**
 * Asks before Back throws something away.
 * @param {object} props
 * @param {boolean} props.hasWork Without it, Back just goes.
 * @param {string} props.title
 * @param {string} props.detail
 * @param {() => unknown} [props.onLeave]
 */
export function BackQuestion({ hasWork, onLeave, ...sheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  useBackGuard(() => {
    // While the sheet is open, only its own button can go back.
    const mayLeave = isAsking || !hasWork;
    setIsAsking(!mayLeave);
    if (mayLeave) {
      onLeave?.();
    }
    return mayLeave;
  });

  return (
    isAsking && (
      <ConfirmSheet
        {...sheet}
        confirmLabel={t('common.discard')}
        closeLabel={t('common.keepEditing')}
        onConfirm={async () => navigation.goBack()}
        onClose={() => setIsAsking(false)}
      />
    )
  );
}
