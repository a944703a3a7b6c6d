import { useStore, type AnyFormApi } from '@tanstack/react-form';
import { useContext, useEffect } from 'react';
import { BrowserPageContext } from '../BrowserPageContext';

/** Makes a browser confirm a reload or close while `form` differs from its default values. */
export function useUnloadGuard(form: AnyFormApi): void {
  const browserPage = useContext(BrowserPageContext);
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  useEffect(
    () => (hasChanges ? browserPage?.preventUnload() : undefined),
    [browserPage, hasChanges],
  );
}
