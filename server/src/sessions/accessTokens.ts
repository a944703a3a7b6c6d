import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

const ISSUER = 'family-bank';
const AUDIENCE = 'family-bank-app';
const ALGORITHM = 'HS256';

/** `sub` is the user's id, or the child's id on a child's device. `sid` is the session's id. */
const claimsSchema = z.object({ sub: z.guid(), sid: z.guid() });
export type TokenClaims = z.infer<typeof claimsSchema>;

export interface AccessTokens {
  signToken(claims: TokenClaims): Promise<string>;
  /** Resolves to null for any token that this server did not sign for this app. */
  verifyToken(token: string): Promise<TokenClaims | null>;
}

/** Tokens carry no expiry: the session row that `sid` names decides how long they are valid. */
export async function createAccessTokens(secret: string): Promise<AccessTokens> {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    signToken: (claims) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuer(ISSUER)
        .setAudience(AUDIENCE)
        .setIssuedAt()
        .sign(key),

    async verifyToken(token) {
      try {
        const options = { issuer: ISSUER, audience: AUDIENCE, algorithms: [ALGORITHM] };
        const { payload } = await jwtVerify(token, key, options);
        return claimsSchema.safeParse(payload).data ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
