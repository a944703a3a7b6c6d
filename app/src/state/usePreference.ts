import { useCallback } from 'react';
import type { Outcome } from '../session/outcome';
import { useClient, useEngineState } from './StateProvider';

type PreferenceName = `simpleMode/${string}` | `celebrated/${string}` | 'nextStepsHidden';

/** A flag that is stored on this device only, and is off by default. */
export function usePreference(
  name: PreferenceName,
): [boolean, (isOn: boolean) => Promise<Outcome>] {
  const { setPreference } = useClient().bank;
  const isOn = useEngineState((state) => state.preferences.has(name));
  const setIsOn = useCallback(
    (value: boolean) => setPreference(name, value),
    [setPreference, name],
  );
  return [isOn, setIsOn];
}
