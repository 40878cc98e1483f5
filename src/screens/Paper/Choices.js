import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Segments } from '../../components/controls/Segments';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Text } from '../../components/controls/Text';
import { describeError } from '../../components/language/describeError';
import { printedWords } from '../../components/language/printedWords';
import { Field } from '../../components/layout/Field';
import { GUTTER, themedStyles } from '../../components/theme';
import { faultInTitle, FORMATS, subjectsOf, WORKING_SPACES } from '../../notebook/print/design';

const SEGMENT_WIDTH = 68;

/**
 * @template {string} T
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.detail]
 * @param {readonly T[]} props.values
 * @param {(value: T) => string} props.labelOf
 * @param {T} props.value
 * @param {(value: T) => void} props.onChange
 */
function ChoiceRow({ detail, values, labelOf, ...segments }) {
  const styles = useStyles();
  const options = /** @type {Record<T, string>} */ (
    Object.fromEntries(values.map((value) => [value, labelOf(value)]))
  );
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text>{segments.label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={[styles.segments, { minWidth: values.length * SEGMENT_WIDTH }]}>
        <Segments {...segments} options={options} />
      </View>
    </View>
  );
}

/**
 * All that is chosen for a paper, but its questions.
 * @param {{ designing: import('./useDesign').Designing }} props
 */
export function Choices({ designing: { design, rows, change } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.title}>
        <Field
          label={t('paper.titleField')}
          hint={printedWords(t).title('paper', subjectsOf(rows))}
          value={design.title}
          error={describeError(t, faultInTitle(design.title))}
          returnKeyType="done"
          onChangeText={(title) => change({ title })}
        />
      </View>
      <SwitchRow
        label={t('paper.withAnswers')}
        detail={t('paper.withAnswersDetail')}
        isOn={design.withAnswers}
        onChange={(withAnswers) => change({ withAnswers })}
      />
      <ChoiceRow
        label={t('paper.workingSpace')}
        values={WORKING_SPACES}
        labelOf={(space) => t(`paper.workingSpaces.${space}`)}
        value={design.workingSpace}
        onChange={(workingSpace) => change({ workingSpace })}
      />
      <ChoiceRow
        label={t('paper.format')}
        detail={t(`paper.formatDetails.${design.format}`)}
        values={FORMATS}
        labelOf={(format) => t(`paper.formats.${format}`)}
        value={design.format}
        onChange={(format) => change({ format })}
      />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  title: { paddingVertical: 6, paddingHorizontal: GUTTER },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  // The segments grow only once they have a line to themselves.
  words: { flexGrow: 1000, flexBasis: 110 },
  segments: { flexGrow: 1 },
}));
