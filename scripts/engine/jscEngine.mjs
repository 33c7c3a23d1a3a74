import { spawn } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const BRIDGE_PATH = join(import.meta.dirname, 'jscBridge.js');

const JSC_OPTIONS = [
  '--useJIT=false',
  // The shell first collects garbage at 32 MB; a context of the C API, at 1 MB.
  '--largeHeapSize=1048576',
];

/** The shell's `readline` reads Latin-1. */
function serializeAsAscii(message) {
  return JSON.stringify(message).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function decodeParameter({ value, textPath }) {
  return textPath ? readFileSync(textPath, 'utf8') : value;
}

function answerHostCall(host, { name, parameters }, textPath) {
  const startTime = performance.now();
  try {
    const value = host[name](...parameters.map(decodeParameter));
    const hostDurationMs = performance.now() - startTime;
    if (typeof value !== 'string' || value.length < 1024)
      return { value, hostDurationMs };
    writeFileSync(textPath, value);
    return { textPath, hostDurationMs };
  } catch ({ code, message }) {
    return {
      error: { code, message },
      hostDurationMs: performance.now() - startTime,
    };
  }
}

/** Peak resident memory without mapped files, which iOS does not count. Linux only. */
function readPeakMemoryBytes(processId) {
  const status = readFileSync(`/proc/${processId}/status`, 'utf8');
  const readBytes = field =>
    Number(new RegExp(`${field}:\\s+(\\d+)`).exec(status)[1]) * 1024;
  return readBytes('VmHWM') - readBytes('RssFile');
}

/** Starts the `jsc` shell with the JIT off, as on iOS, and with no script loaded. */
export async function startJscEngine(host) {
  const directory = mkdtempSync(join(tmpdir(), 'checkline-jsc-'));
  const textPath = join(directory, 'reply.txt');
  const child = spawn('jsc', [...JSC_OPTIONS, BRIDGE_PATH, '--', directory], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();

  function sendMessage(message) {
    child.stdin.write(`${serializeAsAscii(message)}\n`);
  }

  async function receiveResult() {
    for (;;) {
      const { value: line, done } = await lines.next();
      if (done || !line.startsWith('{')) {
        throw new Error(`jsc exited without a result; output: ${line}`);
      }
      const { hostCall, result } = JSON.parse(line);
      if (result) return result;
      sendMessage(answerHostCall(host, hostCall, textPath));
    }
  }

  let pipeDurationMs = 0;
  async function runCommand(command) {
    sendMessage(command);
    const result = await receiveResult();
    pipeDurationMs = result.pipeDurationMs;
    return result;
  }

  await receiveResult();
  return {
    loadScript: scriptPath => runCommand({ kind: 'load', scriptPath }),
    async call(method, parameters = {}) {
      const { resultJson, errorMessage } = await runCommand({
        kind: 'call',
        method,
        parametersJson: JSON.stringify(parameters),
      });
      if (resultJson === undefined) {
        throw new Error(`Engine method "${method}" failed: ${errorMessage}`);
      }
      return JSON.parse(resultJson);
    },
    getPipeDurationMs: () => pipeDurationMs,
    getPeakMemoryBytes: () => readPeakMemoryBytes(child.pid),
    stop() {
      sendMessage({ kind: 'exit' });
      rmSync(directory, { recursive: true });
    },
  };
}
