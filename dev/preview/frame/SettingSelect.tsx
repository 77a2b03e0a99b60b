import type { ReactElement } from 'react';

import type { PreviewSettings } from '../preview-settings';
import { updateSettings, useSettings } from '../settings-store';

type SettingSelectProps<Name extends keyof PreviewSettings> = {
  readonly label: string;
  readonly name: Name;
  /** Values by their labels. */
  readonly options: Record<string, PreviewSettings[Name]>;
};

export function SettingSelect<Name extends keyof PreviewSettings>({
  label,
  name,
  options,
}: SettingSelectProps<Name>): ReactElement {
  const value = useSettings((settings) => settings[name]);
  return (
    <label>
      {label}
      <select
        value={JSON.stringify(value)}
        onChange={({ target }) => updateSettings({ [name]: JSON.parse(target.value) })}
      >
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <option key={optionLabel} value={JSON.stringify(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
