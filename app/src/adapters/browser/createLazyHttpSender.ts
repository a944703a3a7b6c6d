import type { AxiosStatic } from 'axios';
import type { Ports } from '../../ports';

async function loadAxios(signal: AbortSignal): Promise<AxiosStatic> {
  // Chromium never retries a failed import(), so it waits until the server is known to answer.
  const { ok, status } = await fetch('/health', { signal });
  if (!ok) throw new Error(`GET /health returned status=${status}`);
  return (await import('axios')).default;
}

/** Loads axios with the first request, which keeps it out of the download before the first screen. */
export function createLazyHttpSender(): Ports['sendHttpRequest'] {
  let axios: AxiosStatic | undefined;
  return async (config) => {
    axios ??= await loadAxios(config.signal);
    return axios.request(config);
  };
}
