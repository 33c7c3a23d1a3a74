import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { basename } from 'node:path';
import { json } from 'node:stream/consumers';
import { toVaultError } from '../../src/vault/VaultError';
import type { VaultApi, VaultApiResponse } from '../vaultApi';
import { DiskVaultFs } from './DiskVaultFs';

const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1):\d+$/;

/** The host check stops a page whose own domain name resolves to loopback. */
function isSameOriginRequest({ method, headers }: IncomingMessage): boolean {
  const host = headers.host ?? '';
  return (
    method === 'POST' &&
    LOOPBACK_HOST_PATTERN.test(host) &&
    headers.origin === `http://${host}`
  );
}

/** Serves `VaultApi` for `vaultPath`. `request.url` is `/` plus the method name. */
export function createVaultHandler(vaultPath: string) {
  const vaultFs = new DiskVaultFs(vaultPath);
  const description = {
    id: createHash('sha256').update(vaultPath).digest('hex').slice(0, 16),
    name: basename(vaultPath),
  };
  const api: VaultApi = {
    describeVault: () => Promise.resolve(description),
    listDirectory: vaultFs.listDirectory.bind(vaultFs),
    readFile: vaultFs.readFile.bind(vaultFs),
    replaceFile: vaultFs.replaceFile.bind(vaultFs),
    createFile: vaultFs.createFile.bind(vaultFs),
    createDirectory: vaultFs.createDirectory.bind(vaultFs),
  };
  const methodsByUrl = new Map(
    Object.entries(api).map(([name, method]) => [
      `/${name}`,
      method as (...parameters: string[]) => Promise<unknown>,
    ]),
  );

  return function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): void {
    const method = methodsByUrl.get(request.url ?? '');
    if (!method || !isSameOriginRequest(request)) {
      response.writeHead(403).end();
      return;
    }
    void json(request)
      .then(parameters => method(...(parameters as string[])))
      .then<VaultApiResponse, VaultApiResponse>(
        result => ({ result }),
        (error: unknown) => ({ code: toVaultError(error, '').code }),
      )
      .then(body => {
        response
          .writeHead(200, { 'content-type': 'application/json' })
          .end(JSON.stringify(body));
      });
  };
}
