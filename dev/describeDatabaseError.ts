import { userInfo } from 'node:os';

const SET_URL = 'set DATABASE_URL=postgresql://user:password@host:5432';
const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';

/** Returns one line with the cause of a failure to create the dev database, and its remedy. */
export function describeDatabaseError({ code, message }: NodeJS.ErrnoException): string {
  if (code === 'ERR_INVALID_URL') {
    return `DATABASE_URL is not a valid URL: ${SET_URL}`;
  }
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `Your PostgreSQL role may not create databases. Grant it with ALTER ROLE <role> CREATEDB, or ${SET_URL}`;
  }
  // When the server asks for a password and there is none, pg throws an error without a code.
  if (code?.startsWith(INVALID_AUTHORIZATION_CLASS) || message.includes('password')) {
    return `PostgreSQL refused the login (${message}). Run "sudo -u postgres createuser --createdb ${userInfo().username}", or ${SET_URL}`;
  }
  return `PostgreSQL is unreachable (${message || code}). Start it, or ${SET_URL}`;
}
