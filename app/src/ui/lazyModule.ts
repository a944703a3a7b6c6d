import { useEffect, useState } from 'react';

export interface LazyModule<Value> {
  /** Resolves to `false` if the import fails. A later call tries again. */
  load: () => Promise<boolean>;
  getValue: () => Value | undefined;
}

/**
 * Unlike `React.lazy`, this does not cache a failed import, and a preloaded value is available
 * in the first render, without a Suspense fallback.
 */
export function createLazyModule<Value>(importValue: () => Promise<Value>): LazyModule<Value> {
  let value: Value | undefined;
  return {
    getValue: () => value,
    async load() {
      try {
        value ??= await importValue();
        return true;
      } catch (error) {
        console.warn('Failed to import a lazy module', error);
        return false;
      }
    },
  };
}

export function useLazyModule<Value>(lazyModule: LazyModule<Value>) {
  const [result, setResult] = useState(() => ({ value: lazyModule.getValue(), hasFailed: false }));
  const isLoading = result.value === undefined && !result.hasFailed;

  useEffect(() => {
    if (isLoading) {
      void lazyModule
        .load()
        .then((isLoaded) => setResult({ value: lazyModule.getValue(), hasFailed: !isLoaded }));
    }
  }, [isLoading, lazyModule]);

  return { ...result, retryLoad: () => setResult({ value: undefined, hasFailed: false }) };
}
