import { NameChips } from './NameChips';
import { nameKey } from '../../notebook/text/cleaning';
import { Field } from '../controls/Field';

/** @typedef {import('react').ComponentProps<typeof Field> & { value: string, offered: string[] }} Props */

/**
 * One name, picked or typed. A new one is created when the item is saved.
 * @param {Props} props
 */
export function OneNameField({ offered, ...field }) {
  const key = nameKey(field.value);
  const chosen = offered.filter((name) => nameKey(name) === key);
  return (
    <Field {...field} selectTextOnFocus={chosen.length > 0} returnKeyType="done">
      <NameChips
        offered={offered}
        chosen={chosen}
        typed={chosen.length > 0 ? '' : field.value}
        onToggle={(name, isOn) => field.onChangeText(isOn ? name : '')}
      />
    </Field>
  );
}

/**
 * Several names. Enter turns what is typed into chips, and Save takes it either way.
 * @param {Props & {
 *   chosen: string[],
 *   onChoose: (chosen: string[], typed: string) => void,
 *   onEnter: () => void,
 * }} props
 */
export function ManyNamesField({ offered, chosen, onChoose, onEnter, ...field }) {
  /** @type {(name: string, isOn: boolean) => void} */
  const toggle = (name, isOn) =>
    isOn
      ? onChoose([...chosen, name], '')
      : onChoose(
          chosen.filter((each) => nameKey(each) !== nameKey(name)),
          field.value,
        );

  return (
    <Field {...field} submitBehavior="submit" blurOnSubmit={false} onSubmitEditing={onEnter}>
      <NameChips offered={offered} chosen={chosen} typed={field.value} onToggle={toggle} />
    </Field>
  );
}
