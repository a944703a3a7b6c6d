import { useState } from 'react';
import { PIN_LENGTH, useChildLock } from '../../state/childLockHooks';
import { PinPad } from './PinPad';

/** Asks for a new PIN twice, and stores it when both entries match. */
export function NewPinPad({ onSaved }: { onSaved: () => void }) {
  const { setPin } = useChildLock();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  async function handleEntry(pin: string) {
    setError(undefined);
    if (firstEntry === null) {
      setFirstEntry(pin);
      return;
    }
    if (pin !== firstEntry) {
      setFirstEntry(null);
      setError('Those did not match. Start again');
      return;
    }
    const result = await setPin(pin);
    if (result.ok) onSaved();
    else setError(result.message);
  }

  const prompt = firstEntry === null ? `Choose a ${PIN_LENGTH}-digit PIN` : 'Enter it once more';
  return <PinPad prompt={prompt} error={error} onComplete={handleEntry} />;
}
