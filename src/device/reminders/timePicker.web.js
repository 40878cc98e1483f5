const STYLE = { minHeight: 44, border: 0, background: 'none', font: '16px system-ui' };

/** @type {typeof import('./timePicker').TimeInput} */
export const TimeInput = ({ label, value, onChange }) => (
  <input
    type="time"
    aria-label={label}
    defaultValue={value}
    // It is empty while half typed.
    onChange={({ target }) => target.value && onChange(target.value)}
    style={STYLE}
  />
);

/** @type {typeof import('./timePicker').openTimeDialog} */
export const openTimeDialog = null;
