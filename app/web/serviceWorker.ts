/// <reference types="vite/client" />

/** Every open window holds this lock in shared mode. */
const WINDOW_LOCK_NAME = 'open-window';
const ACTIVATION_TIMEOUT_MS = 3000;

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
 * Activating an update deletes the previous version's lazy screens from the cache, so it happens
 * only while the only window is starting. On success the page reloads.
 */
async function activateWaitingUpdate(): Promise<void> {
  const [isOnlyWindow, registration] = await Promise.all([
    acquireWindowLock(),
    navigator.serviceWorker.getRegistration(),
  ]);
  if (!isOnlyWindow || !registration?.waiting) {
    return;
  }
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  await new Promise((resolve) => {
    const timeout = AbortSignal.timeout(ACTIVATION_TIMEOUT_MS);
    timeout.addEventListener('abort', resolve);
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload(), {
      signal: timeout,
    });
  });
}

async function downloadLatestVersion(): Promise<void> {
  try {
    const registration = await navigator.serviceWorker.getRegistration();
    await (registration?.update() ?? navigator.serviceWorker.register('/sw.js'));
  } catch (error) {
    console.warn('Service worker download failed; it is retried on reconnect.', error);
  }
}

/**
 * Caches the whole app for offline use. Does nothing outside a secure context.
 * Await it before rendering: in Chromium, a request made during an update stalls its activation.
 */
export async function startServiceWorker(): Promise<void> {
  if (!import.meta.env.PROD || !('serviceWorker' in navigator)) {
    return;
  }

  // Waiting for the first interaction keeps the download from competing with the first screen.
  for (const eventName of ['click', 'keydown']) {
    window.addEventListener(eventName, downloadLatestVersion, { once: true, capture: true });
  }
  window.addEventListener('online', downloadLatestVersion);
  document.addEventListener('visibilitychange', downloadLatestVersion);

  await activateWaitingUpdate().catch((error) =>
    console.warn('Service worker is unavailable.', error),
  );
}
