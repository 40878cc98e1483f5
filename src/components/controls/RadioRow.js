import { Icon } from './Icon';
import { ListRow } from './ListRow';

/**
 * One of a few choices that each need a line of explanation. Put them in a `radiogroup`.
 * @param {import('react').ComponentProps<typeof ListRow> & { isChosen: boolean }} props
 */
export function RadioRow({ isChosen, ...row }) {
  return (
    <ListRow
      {...row}
      role="radio"
      aria-checked={isChosen}
      leading={
        <Icon
          name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
          tone={isChosen ? 'accent' : 'outline'}
        />
      }
    />
  );
}
