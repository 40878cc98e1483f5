import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../../components/controls/Button';
import { ProgressBar } from '../../../../components/controls/ProgressBar';
import { Text } from '../../../../components/controls/Text';
import { useAnnouncement } from '../../../../components/layout/useAnnouncement';
import { GUTTER, RADIUS, themedStyles } from '../../../../components/theme';

const REMARK_SHOWN_MS = 4000;

/** @param {{ mode: 'erase' | 'eraseAll' | 'restore' }} props */
function NothingChanged({ mode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const remark = t(`editor.unchanged.${mode}`);
  const [isOver, setIsOver] = useState(false);
  useAnnouncement(remark);
  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), REMARK_SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    !isOver && (
      <View style={[styles.slip, styles.remark]}>
        <Text role="status" variant="caption">
          {remark}
        </Text>
      </View>
    )
  );
}

/**
 * A slip over the canvas, which must not move under a finger: the model's progress, or why a stroke
 * did nothing.
 * @param {{ erasing: import('./useErasing').Erasing }} props
 */
export function BrushStatus({ erasing: { waiting, percent, outcome, cancel } }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (waiting.length > 0 && percent !== null) {
    return (
      <View style={[styles.slip, styles.progress]}>
        <Text variant="caption">{t('editor.erasing')}</Text>
        <ProgressBar label={t('editor.erasing')} percent={percent} />
        <Button look="quiet" label={t('common.cancel')} onPress={cancel} />
      </View>
    );
  }
  return (
    outcome &&
    !outcome.traces &&
    outcome.stroke.mode !== 'wipe' && (
      <NothingChanged key={outcome.stroke.id} mode={outcome.stroke.mode} />
    )
  );
}

const useStyles = themedStyles((colours) => ({
  slip: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingStart: GUTTER,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.rule,
    backgroundColor: colours.raised,
  },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 10, width: 340 },
  remark: { paddingVertical: 10, paddingEnd: GUTTER, pointerEvents: 'none' },
}));
