import { expect, test } from 'vitest';
import { readSettings } from './settings';

const PUBLIC = { PUBLIC_URL: 'https://td.example', SMTP_URL: 'smtps://mail.example' };

test('by default a server is local and approves photos; a public one has them reviewed', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    DATA_DIR: '.data',
    PHOTO_REVIEW: 'auto',
    loopbackOnly: true,
  });
  expect(readSettings({ ...PUBLIC, TRUST_PROXY: 'true', HOST: '0.0.0.0' })).toMatchObject({
    PHOTO_REVIEW: 'manual',
    loopbackOnly: false,
  });
});

test.each([
  ['true', 1],
  ['2', 2],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('TRUST_PROXY=%s is understood', (TRUST_PROXY, meaning) => {
  expect(readSettings({ TRUST_PROXY }).TRUST_PROXY).toEqual(meaning);
});

test.each([
  [{ PORT: '70000' }, 'PORT'],
  [{ PHOTO_REVIEW: 'never' }, 'PHOTO_REVIEW'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL'],
  [{ SECRET: 'short' }, 'SECRET'],
  [{ TRUST_PROXY: 'my proxy' }, 'TRUST_PROXY'],
  [{ HOST: '0.0.0.0' }, 'HOST must be a loopback address'],
  [{ HOST: '127.0.0.1.example' }, 'HOST must be a loopback address'],
  [{ S3_BUCKET: 'photos' }, 'S3_BUCKET needs S3_ENDPOINT'],
  [{ ...PUBLIC, PUBLIC_URL: 'http://td.example' }, 'PUBLIC_URL'],
  [{ ...PUBLIC, SMTP_URL: '', TRUST_PROXY: '1' }, 'needs SMTP_URL'],
  [{ ...PUBLIC, TRUST_PROXY: 'false' }, 'needs TLS_CERT with TLS_KEY, or TRUST_PROXY'],
  [{ ...PUBLIC, TLS_CERT: 'cert.pem' }, 'TLS_CERT needs TLS_KEY'],
])('%j is refused by name', (environment, cause) => {
  expect(() => readSettings(environment)).toThrow(cause);
});
