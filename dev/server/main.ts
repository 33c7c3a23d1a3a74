import { existsSync, realpathSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createSampleNotes, writeNotes } from './sampleVault';
import { startPreviewServer } from './startPreviewServer';

const SAMPLE_VAULT_PATH = resolve(__dirname, '../../.preview/My Vault');

function resolveVaultPath(vaultOption: string | undefined): string {
  if (vaultOption === undefined) {
    if (!existsSync(SAMPLE_VAULT_PATH))
      writeNotes(SAMPLE_VAULT_PATH, createSampleNotes(new Date()));
    return SAMPLE_VAULT_PATH;
  }
  // npm runs scripts in the project root; INIT_CWD is where the user typed the path.
  const vaultPath = resolve(process.env.INIT_CWD ?? '', vaultOption);
  if (!statSync(vaultPath, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`--vault is not a directory: ${vaultPath}`);
  }
  return realpathSync(vaultPath);
}

function parsePort(portOption: string): number {
  if (!/^\d+$/.test(portOption) || Number(portOption) > 65535) {
    throw new Error(`--port is not a number from 0 to 65535: ${portOption}`);
  }
  return Number(portOption);
}

async function runPreview(): Promise<void> {
  const { values: options } = parseArgs({
    options: { vault: { type: 'string' }, port: { type: 'string' } },
  });
  const vaultPath = resolveVaultPath(options.vault);
  const server = await startPreviewServer(vaultPath, {
    server:
      options.port === undefined
        ? {}
        : { port: parsePort(options.port), strictPort: true },
  });
  console.log(`Checkline preview: ${server.resolvedUrls?.local[0]}`);
  console.log(`Vault: ${vaultPath}`);
}

runPreview().catch((error: Error) => {
  console.error(error.message);
  console.error('Usage: npm run dev -- [--vault PATH] [--port N]');
  process.exit(1);
});
