import { useState } from 'react';

import { ChoiceSheet } from './ChoiceSheet';
import { Chip } from '../controls/Chip';

/**
 * A chip that opens its options in a sheet.
 * @template Id
 * @param {Omit<import('react').ComponentProps<typeof Chip>, 'onPress'> & {
 *   title: string,
 *   options: { id: Id, label: string }[],
 *   chosenId: Id,
 *   onChoose: (id: Id) => void,
 * }} props
 */
export function ChoiceChip({ title, options, chosenId, onChoose, ...chip }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon="menu-down" {...chip} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title={title}
          options={options}
          chosenId={chosenId}
          onChoose={(id) => {
            onChoose(id);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
