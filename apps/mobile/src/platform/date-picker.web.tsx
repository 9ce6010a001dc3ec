import type { DatePickerProps } from './types';

/** The browser's own picker, lying unseen over the icon. The keyboard skips it for the field, where a date can be typed. */
export const DatePicker = ({ label, value, onChange, children }: DatePickerProps) => (
  <div style={{ position: 'relative', padding: 12, marginRight: -8 }}>
    {children}
    <input
      type="date"
      tabIndex={-1}
      aria-label={label}
      value={value}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
    />
  </div>
);
