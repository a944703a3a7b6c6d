import { emailSchema } from '@bank/domain/protocol/auth';
import { refuseSchemaError } from '@bank/domain/changes/refusal';
import * as z from 'zod';
import { ApiError } from '../api/ApiError';
import { requestToken, revokeToken, sendCodeRequest } from './authRequests';
import { createGuardedApi } from './createGuardedApi';
import type { Engine } from './Engine';
import { createFailure, type Outcome, SUCCESS } from './outcome';
import { parseServerUrl } from './parseServerUrl';
import { clearUserData, writeAccessToken } from './sessionStorage';

export function createSessionActions(engine: Engine) {
  const { ports } = engine;
  const getServerUrl = () => engine.store.getState().record.serverUrl;

  async function startSession(email: string | null, code: string): Promise<Outcome> {
    const serverUrl = getServerUrl();
    const response = await requestToken(ports, serverUrl, email, code);
    if (!response.ok) return response;
    const { accessToken, actor } = response;
    const identity = { signInId: ports.createId(), actor, email };
    const outcome = await engine.dispatch(
      { type: 'signedIn', serverUrl, identity },
      async (previous) => {
        // The same address with a new id means that its bank was deleted, so its outbox is orphaned.
        const isOrphaned =
          email !== null &&
          previous.identity?.email === email &&
          previous.identity.actor.id !== actor.id;
        await clearUserData(ports, previous, isOrphaned ? 'all' : 'copy');
        await writeAccessToken(ports, { signInId: identity.signInId, accessToken });
      },
    );
    if (!outcome.ok) revokeToken(ports, serverUrl, accessToken);
    return outcome;
  }

  return {
    async requestCode(emailText: string): Promise<Outcome> {
      const email = emailSchema.safeParse(emailText);
      return email.success
        ? sendCodeRequest(ports, getServerUrl(), email.data)
        : refuseSchemaError(email.error);
    },

    async signIn(emailText: string, code: string): Promise<Outcome> {
      const email = emailSchema.safeParse(emailText);
      return email.success ? startSession(email.data, code) : refuseSchemaError(email.error);
    },

    signInWithPairingCode: (code: string) => startSession(null, code),

    async setServerUrl(text: string): Promise<Outcome> {
      const parsed = parseServerUrl(text, ports.server.allowsPlainHttp);
      return parsed.ok
        ? engine.dispatch({ type: 'serverChanged', serverUrl: parsed.serverUrl })
        : parsed;
    },

    /** Erases the user's local data, unsent changes included. It works offline. */
    async signOut(): Promise<Outcome> {
      const credentials = engine.session?.credentials;
      const outcome = await engine.endSession();
      if (outcome.ok && credentials)
        revokeToken(ports, credentials.serverUrl, credentials.accessToken);
      return outcome;
    },

    async deleteAllData(): Promise<Outcome> {
      try {
        await createGuardedApi(engine).request({
          method: 'DELETE',
          path: '/family',
          schema: z.literal(''),
        });
      } catch (error) {
        if (error instanceof ApiError) return createFailure(error.message);
        throw error;
      }
      return engine.endSession();
    },

    async reload(): Promise<Outcome> {
      await engine.reload();
      return SUCCESS;
    },
  };
}
