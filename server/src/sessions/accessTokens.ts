import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

const ISSUER = 'family-bank';
const AUDIENCE = 'family-bank-app';
const ALGORITHM = 'HS256';
const MAX_CACHED_TOKEN_COUNT = 10_000;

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
  // WebCrypto verifies on another thread, which is a large part of a small request's cost.
  const claimsByToken = new Map<string, TokenClaims>();

  async function verifyAndCacheToken(token: string): Promise<TokenClaims | null> {
    const options = { issuer: ISSUER, audience: AUDIENCE, algorithms: [ALGORITHM] };
    const { payload } = await jwtVerify(token, key, options);
    const claims = claimsSchema.safeParse(payload).data ?? null;
    if (claimsByToken.size >= MAX_CACHED_TOKEN_COUNT) claimsByToken.clear();
    if (claims && payload.exp === undefined) claimsByToken.set(token, claims);
    return claims;
  }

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
        return claimsByToken.get(token) ?? (await verifyAndCacheToken(token));
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
