import type { ReactElement } from 'react';
import type { SystemPickerProps } from './date-picker';

export const PICKER_IS_DIALOG = false;

export function SystemPicker({ mode, label, initial, latest, onChange }: SystemPickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={initial}
      max={latest}
      onChange={({ target }) => target.value && onChange(target.value)}
      // Positioned like React Native's views, or the panel's fill would cover it.
      style={{ position: 'relative', colorScheme: 'dark', fontSize: 22, padding: 12, borderRadius: 12, borderWidth: 0 }}
    />
  );
}
