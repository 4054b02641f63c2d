import { computed } from 'mobx';
import { useMemo } from 'react';

import type { Settings } from '../../domain/settings/settings';
import { useStores } from '../../stores/useStores';

/** Returns one setting and its setter. The calling observer ignores changes to other settings. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useStores();
  const computedValue = useMemo(() => computed(() => settings.values[name]), [settings, name]);
  return [computedValue.get(), (value) => settings.updateSettings({ [name]: value })];
}
