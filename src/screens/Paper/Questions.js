import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ImagesNearContext, QuestionRow } from './QuestionRow';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/controls/Text';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { useIsSettled } from '../../components/hooks/useIsSettled';
import { GUTTER, themedStyles } from '../../components/theme';
import { SortableList } from '../../device/views/SortableList';

/** @import { Row } from '../../notebook/lists/rows' */

// Scrolling tells the rows where it is in steps of this many, not at every frame.
const ROWS_IN_STEP = 4;

/**
 * The paper's questions in their order, under the rest of the form.
 * @param {{ designing: import('./useDesign').Designing, numbers: number[], children: import('react').ReactNode }} props
 */
export function Questions({
  designing: { rows, arrange, shuffle, move, remove },
  numbers,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSettled = useIsSettled(null);
  const count = rows.length;
  const [middle, setMiddle] = useState(0);
  const [liftedId, setLiftedId] = useState(/** @type {string | null} */ (null));
  const [movedTo, setMovedTo] = useState(/** @type {number | null} */ (null));
  useAnnouncement(movedTo === null ? null : t('paper.moved', { number: movedTo + 1 }));

  const onMove = useCallback(
    (/** @type {string} */ id, /** @type {number} */ index) => {
      move(id, index);
      setMovedTo(index);
    },
    [move],
  );
  const renderRow = useCallback(
    (/** @type {{ item: Row, index: number }} */ { item, index }) => (
      <QuestionRow
        row={item}
        index={index}
        number={numbers[index]}
        isLast={index === count - 1}
        isLifted={item.id === liftedId}
        onMove={onMove}
        onRemove={remove}
      />
    ),
    [count, numbers, liftedId, onMove, remove],
  );

  return (
    <ImagesNearContext value={middle}>
      <SortableList
        isSortable={isSettled}
        rows={rows}
        renderRow={renderRow}
        onLift={setLiftedId}
        onDrop={(ids) => {
          setLiftedId(null);
          arrange(ids);
        }}
        onScroll={(share) => setMiddle(Math.round((share * count) / ROWS_IN_STEP) * ROWS_IN_STEP)}
      >
        {children}
        <View style={styles.heading}>
          <Text role="heading" variant="label">
            {t('paper.questions')}
          </Text>
          {count > 1 && (
            <Button
              look="quiet"
              icon="shuffle-variant"
              label={t('paper.shuffle')}
              onPress={shuffle}
            />
          )}
        </View>
        {count === 0 && (
          <Text tone="muted" style={styles.empty}>
            {t('paper.empty')}
          </Text>
        )}
      </SortableList>
    </ImagesNearContext>
  );
}

const useStyles = themedStyles((colours) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 49,
    paddingStart: GUTTER,
    paddingEnd: 4,
    borderBottomWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.tint,
  },
  empty: { padding: GUTTER },
}));
