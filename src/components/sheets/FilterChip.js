import { useTranslation } from 'react-i18next';

import { ChoiceChip } from './ChoiceChip';

/**
 * Shows a filter's name until it is set, and then what it is set to.
 * @param {object} props
 * @param {string} props.title
 * @param {{ id: string, label: string }[]} props.options
 * @param {string | undefined} props.chosenId
 * @param {(id: string | undefined) => void} props.onChoose
 */
export function FilterChip({ title, options, chosenId, onChoose }) {
  const { t } = useTranslation();
  const choice = options.find(({ id }) => id === chosenId)?.label;
  return (
    <ChoiceChip
      title={title}
      label={choice ?? title}
      aria-label={t(choice ? 'all.filterSet' : 'all.filterUnset', { filter: title, choice })}
      isOn={chosenId !== undefined}
      options={[{ id: undefined, label: t('all.any') }, ...options]}
      chosenId={chosenId}
      onChoose={onChoose}
    />
  );
}
