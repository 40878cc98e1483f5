import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { applyCorners, cornersIn } from './corners';
import { Chip } from '../../../../components/controls/Chip';
import { useNotebook } from '../../../../components/data/useNotebook';
import { useLatest } from '../../../../components/hooks/useLatest';
import { UNIT_SQUARE } from '../../../../notebook/geometry/perspective';
import { logUnexpected } from '../../../../notebook/NotebookError';
import { straightenSide } from '../../../../notebook/pages/straightening';
import { OptionsRow } from '../OptionsRow';

/** @param {import('../tool').OptionsProps} props */
export function StraightenOptions({ onEdit, onDone, zoomButton, ...state }) {
  const { t } = useTranslation();
  const { guessCorners } = useNotebook();
  const { side } = state;
  const corners = cornersIn(state);
  const edit = useLatest(onEdit);

  useEffect(() => {
    if (!corners) {
      guessCorners(side.originalPath)
        .catch(logUnexpected)
        .then((guess) => edit.current({ guess: guess ?? UNIT_SQUARE }));
    }
  }, [corners, edit, guessCorners, side.originalPath]);

  return (
    <OptionsRow
      hint={side.corners ? undefined : t('editor.straightenHint')}
      zoomButton={zoomButton}
    >
      <Chip
        isOn
        label={t('editor.apply')}
        icon="check"
        disabled={!corners}
        onPress={() => onDone(applyCorners(state))}
      />
      {side.corners && (
        <Chip
          label={t('editor.unstraighten')}
          onPress={() => onDone({ side: straightenSide(side, null), corners: null, isA4: false })}
        />
      )}
    </OptionsRow>
  );
}
