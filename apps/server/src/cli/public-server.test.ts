import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { accountsApi } from '@td/core/api/accounts';
import { expect, test } from 'vitest';
import { exchange, requestFor } from '../../test/http';
import { freePort } from '../../../../tooling/free-port';
import { newDeployment, scratchFolder, startServer } from '../../test/deployment';
import { runCommand } from '../../test/process';
import { openSocket } from '../../test/socket';

async function publicDeployment() {
  return {
    ...(await newDeployment('PostgreSQL')),
    PUBLIC_URL: 'https://td.example',
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
  };
}

async function selfSignedCertificate() {
  const folder = await scratchFolder();
  const files = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=td -addext subjectAltName=IP:127.0.0.1';
  const outputs = ['-out', files.TLS_CERT, '-keyout', files.TLS_KEY];
  execFileSync('openssl', [...request.split(' '), ...outputs], { stdio: 'ignore' });
  return files;
}

test('with its own certificate it speaks HTTPS and WSS, and nothing else', async () => {
  const certificate = await selfSignedCertificate();
  const env = { ...(await publicDeployment()), ...certificate };
  const server = await startServer(env);
  const url = `https://127.0.0.1:${server.port}`;
  const ca = readFileSync(certificate.TLS_CERT);

  const page = await new Promise<IncomingMessage>((resolve) => get(`${url}/app/`, { ca }, resolve));
  expect(page.resume().headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'content-security-policy': expect.stringContaining("default-src 'none';script-src 'self';"),
    'referrer-policy': 'no-referrer',
  });
  const socket = await openSocket({ url }, { ca });
  socket.send({ type: 'auth', token: 'none' });
  expect(await socket.next('error')).toMatchObject({ code: 'unauthorized' });
  await expect(fetch(`${server.url}/health`)).rejects.toThrow();
  expect(server.output()).toContain('no moderator');

  const swapped = await runCommand([], { ...env, TLS_KEY: certificate.TLS_CERT });
  expect(swapped).toEqual({ status: 1, output: expect.stringContaining('TLS_CERT and TLS_KEY') });
});

test('behind a proxy it turns plain HTTP away, and believes only the proxy', async () => {
  const server = await startServer({ ...(await publicDeployment()), TRUST_PROXY: 'true' });
  const plain = await fetch(`${server.url}/app/likes`, {
    headers: { 'x-forwarded-proto': 'http' },
    redirect: 'manual',
  });
  expect(plain.headers.get('location')).toBe('https://td.example/app/likes');

  const login = requestFor('', accountsApi.login, {
    body: { email: 'ada@example.org', password: 'not the password' },
  });
  const statusFrom = async (forwardedFor: string) => {
    const headers = { ...login.headers, 'x-forwarded-for': forwardedFor };
    return (await exchange(server.url, { ...login, headers })).status;
  };
  for (let attempt = 0; attempt < 10; attempt++) {
    expect(await statusFrom(`198.51.100.${attempt}, 192.0.2.1`)).toBe(401);
  }
  expect(await statusFrom('198.51.100.99, 192.0.2.1')).toBe(429);
  expect(await statusFrom('192.0.2.2')).toBe(401);
});
