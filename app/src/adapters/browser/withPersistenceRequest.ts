import type { TokenStore } from '../../ports';

/**
 * Asks the browser not to evict the outbox, once a token shows that someone is signed in.
 * Firefox prompts for this, which would make no sense on Sign-in.
 */
export function withPersistenceRequest(tokenStore: TokenStore): TokenStore {
  let request: Promise<boolean> | undefined;

  function requestPersistence(): void {
    // navigator.storage is undefined outside a secure context.
    request ??= navigator.storage?.persist();
  }

  return {
    ...tokenStore,
    async read() {
      const secret = await tokenStore.read();
      if (secret) requestPersistence();
      return secret;
    },
    async write(secret) {
      await tokenStore.write(secret);
      requestPersistence();
    },
  };
}
