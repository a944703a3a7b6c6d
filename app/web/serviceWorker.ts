/// <reference types="vite/client" />

/** Every open window holds this lock in shared mode. */
const WINDOW_LOCK_NAME = 'open-window';

/** Resolves to whether this is the app's only window, and holds the lock until it closes. */
async function acquireWindowLock(): Promise<boolean> {
  const isOnlyWindow = await navigator.locks.request(
    WINDOW_LOCK_NAME,
    { ifAvailable: true },
    Boolean,
  );
  void navigator.locks.request(WINDOW_LOCK_NAME, { mode: 'shared' }, () => new Promise(() => {}));
  return isOnlyWindow;
}

/**
 * Activating an update deletes the previous version's lazy screens from the cache. It therefore
 * happens only while the only window is starting, and never reloads over typed text.
 */
async function activateWaitingUpdate(): Promise<void> {
  const typing = new AbortController();
  window.addEventListener('input', () => typing.abort(), { once: true, capture: true });

  const isOnlyWindow = await acquireWindowLock();
  const registration = await navigator.serviceWorker.getRegistration();
  if (isOnlyWindow && registration?.waiting) {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload(), {
      signal: typing.signal,
    });
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  }
}

async function downloadLatestVersion(): Promise<void> {
  try {
    const registration = await navigator.serviceWorker.getRegistration();
    await (registration?.update() ?? navigator.serviceWorker.register('/sw.js'));
  } catch (error) {
    console.warn('Service worker download failed; it is retried on reconnect.', error);
  }
}

/** Caches the whole app for offline use. Does nothing outside a secure context. */
export function startServiceWorker(): void {
  if (!import.meta.env.PROD || !('serviceWorker' in navigator)) {
    return;
  }
  void activateWaitingUpdate();

  // Waiting for the first interaction keeps the download from competing with the first screen.
  for (const eventName of ['click', 'keydown']) {
    window.addEventListener(eventName, downloadLatestVersion, { once: true, capture: true });
  }
  window.addEventListener('online', downloadLatestVersion);
  document.addEventListener('visibilitychange', downloadLatestVersion);
}
