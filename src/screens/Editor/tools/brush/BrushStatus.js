import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../../components/controls/Button';
import { ProgressBar } from '../../../../components/controls/ProgressBar';
import { Text } from '../../../../components/controls/Text';
import { useAnnouncement } from '../../../../components/hooks/useAnnouncement';
import { GUTTER, RADIUS, themedStyles } from '../../../../components/theme';

const REMARK_SHOWN_MS = 4000;

/** @param {{ remark: string }} props */
function Remark({ remark }) {
  const styles = useStyles();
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
 * A slip over the canvas, which must not move under a finger: the model's progress, why a stroke did
 * nothing, or what the chosen mode is for.
 * @param {{ erasing: import('./useErasing').Erasing, mode: 'erase' | 'restore' | 'wipe' | null }} props
 */
export function BrushStatus({ erasing: { waiting, percent, outcome, cancel }, mode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosen, setChosen] = useState({ mode, after: outcome });
  if (chosen.mode !== mode) {
    setChosen({ mode, after: outcome });
  }

  if (waiting.length > 0 && percent !== null) {
    return (
      <View style={[styles.slip, styles.progress]}>
        <Text variant="caption">{t('editor.erasing')}</Text>
        <ProgressBar label={t('editor.erasing')} percent={percent} />
        <Button look="quiet" label={t('common.cancel')} onPress={cancel} />
      </View>
    );
  }
  if (outcome && outcome !== chosen.after) {
    const { stroke, traces } = outcome;
    return (
      !traces &&
      stroke.mode !== 'wipe' && (
        <Remark key={stroke.id} remark={t(`editor.unchanged.${stroke.mode}`)} />
      )
    );
  }
  return mode && <Remark key={mode} remark={t(`editor.brushHints.${mode}`)} />;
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
