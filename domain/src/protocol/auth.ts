import * as z from 'zod';
import { createTextSchema } from '../bank/text';
import { actorSchema } from '../family/actor';

export const CODE_LENGTH = 8;

export const WRONG_CODE_MESSAGE = 'Code incorrect or expired';
export const SIGN_IN_UNAVAILABLE_MESSAGE = "Can't sign in right now, try again";
const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com';

/** Addresses are trimmed and compared without case. */
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, EMAIL_MESSAGE);

/** Drops the spaces and hyphens of a pasted code. Any other mistake makes it a wrong code. */
export const codeSchema = z
  .string()
  .max(64)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .min(1, `Enter the ${CODE_LENGTH}-digit code`);

export const deviceNameSchema = createTextSchema(60).optional();

export const codeRequestSchema = z.object({ email: emailSchema });

export const tokenRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  deviceName: deviceNameSchema,
});

/** A user without a family has the role OWNER. Each pull reports the current role. */
export const tokenResponseSchema = z.object({ accessToken: z.string(), actor: actorSchema });

export type TokenResponse = z.infer<typeof tokenResponseSchema>;
