import type { Outcome } from '../session/outcome';
import { useClient, useEngineState } from './StateProvider';

type PreferenceName = `simpleMode/${string}` | `celebrated/${string}` | 'nextStepsHidden';

/** Flags that are stored on this device only, and are off by default. */
export function usePreferences() {
  const { setPreference } = useClient().bank;
  const names = useEngineState((state) => state.preferences);
  return {
    getPreference: (name: PreferenceName) => names.has(name),
    setPreference: (name: PreferenceName, isOn: boolean) => setPreference(name, isOn),
  };
}

export function usePreference(
  name: PreferenceName,
): [boolean, (isOn: boolean) => Promise<Outcome>] {
  const { getPreference, setPreference } = usePreferences();
  return [getPreference(name), (isOn) => setPreference(name, isOn)];
}
