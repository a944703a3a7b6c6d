import { readSettings } from '../src/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://bank:hunter2@localhost/bank',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Family Bank <bank@example.com>',
};

test('listens on loopback and trusts no proxy by default', () => {
  expect(readSettings(REQUIRED)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUST_PROXY: [] });
});

test.each(Object.keys(REQUIRED))('names %s in one line when it is missing', (name) => {
  expect(() => readSettings({ ...REQUIRED, [name]: '' })).toThrow(
    new RegExp(`^${name} is missing: set it to .+$`),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/bank', 'an address like postgres://'],
  ['JWT_SECRET', 'secret', 'at least 32 random characters'],
  ['SMTP_URL', 'mail.example.com', 'an address like smtps://'],
  ['MAIL_FROM', 'Family Bank', 'a sender like'],
  ['PORT', 'http', 'a whole number from 0 to 65535'],
  ['PORT', '70000', 'a whole number from 0 to 65535'],
  ['PUBLIC_URL', 'bank.example.com', 'an address like https://'],
  ['TRUST_PROXY', 'true', 'the IP addresses'],
  ['TRUST_PROXY', '0.0.0.0/0', 'the IP addresses'],
  ['DATABASE_POOL_SIZE', '0', 'a whole number from 2 to 500'],
  ['LOG_LEVEL', 'loud', 'error, warn, info or debug'],
])('refuses %s=%s', (name, value, advice) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(
    `${name} is not valid: set it to ${advice}`,
  );
});

test('does not repeat a refused value, which may be a secret', () => {
  expect(() => readSettings({ ...REQUIRED, DATABASE_URL: 'bank:hunter2@localhost' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

test('reads TRUST_PROXY as a list', () => {
  const settings = readSettings({ ...REQUIRED, TRUST_PROXY: 'loopback, 10.0.0.0/8' });
  expect(settings.TRUST_PROXY).toEqual(['loopback', '10.0.0.0/8']);
});
