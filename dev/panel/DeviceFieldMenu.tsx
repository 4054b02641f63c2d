import type { ReactElement } from 'react';

import type { FakeServices } from '../fakes/createFakeServices';
import { getDeviceState, updateDeviceState } from '../fakes/deviceState';

import type { DeviceField } from './deviceFields';

interface Props {
  readonly services: FakeServices;
  readonly field: DeviceField;
}

export function DeviceFieldMenu({ services, field }: Props): ReactElement {
  const currentValue = getDeviceState(services)[field.key];
  const optionLabels = Object.keys(field.options);

  const selectOption = (optionLabel: string): void => {
    if (field.isSystemSetting) services.appLifecycle.setForeground(false);
    updateDeviceState(services, { [field.key]: field.options[optionLabel] });
    if (field.isSystemSetting) services.appLifecycle.setForeground(true);
  };

  return (
    <label>
      {field.label}
      <select
        value={optionLabels.find((optionLabel) => field.options[optionLabel] === currentValue)}
        onChange={(event) => selectOption(event.target.value)}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
