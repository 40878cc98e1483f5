import { useState } from 'react';

import { NameChips } from './NameChips';
import { distinctNames, nameKey } from '../../notebook/text/cleaning';
import { Field } from '../layout/Field';

/** @param {string} typed */
const asOneName = (typed) => [typed];

/** @typedef {import('react').ComponentProps<typeof Field> & { value: string, offered: string[] }} Props */

/**
 * One name, shown once: on the line while it is typed, and otherwise as a chip. A new one is
 * created when the item is saved.
 * @param {Props} props
 */
export function OneNameField({ offered, value, onChangeText, ...field }) {
  const [lastTyped, setLastTyped] = useState('');
  // What breaks a limit stays on the line, where it can be mended.
  const typed = value === lastTyped || field.error ? value : '';

  /** @type {(name: string, isTyped: boolean) => void} */
  function change(name, isTyped) {
    setLastTyped(isTyped ? name : '');
    onChangeText(name);
  }

  return (
    <Field
      {...field}
      value={typed}
      returnKeyType="done"
      onChangeText={(text) => change(text, true)}
      onSubmitEditing={() => setLastTyped('')}
    >
      <NameChips
        offered={offered}
        chosen={typed ? [] : distinctNames([value])}
        typed={typed}
        onToggle={(name, isOn) => change(isOn ? name : '', false)}
      />
    </Field>
  );
}

/**
 * Several names. Enter turns what is typed into chips, and Save takes it either way.
 * @param {Props & {
 *   chosen: string[],
 *   split?: (typed: string) => string[],
 *   onChoose: (chosen: string[], typed: string) => void,
 * }} props `split` lets several be typed at once.
 */
export function ManyNamesField({ offered, chosen, split = asOneName, onChoose, ...field }) {
  const typed = split(field.value);
  // After a separator, the next letter would begin another name.
  const isLastFinished = split(`${field.value}a`).length > typed.length;
  const finished = isLastFinished ? typed : typed.slice(0, -1);

  /** @type {(name: string, isOn: boolean) => void} */
  const toggle = (name, isOn) =>
    isOn
      ? onChoose(distinctNames([...chosen, ...finished, name]), '')
      : onChoose(
          chosen.filter((each) => nameKey(each) !== nameKey(name)),
          field.value,
        );

  return (
    <Field
      {...field}
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={() => field.error || onChoose(distinctNames([...chosen, ...typed]), '')}
    >
      <NameChips
        offered={offered}
        chosen={chosen}
        typed={typed[finished.length] ?? ''}
        onToggle={toggle}
      />
    </Field>
  );
}
