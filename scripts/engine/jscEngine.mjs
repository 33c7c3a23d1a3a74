import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const BRIDGE_PATH = join(import.meta.dirname, 'jscBridge.js');

/** The shell's `readline` reads Latin-1. */
function serializeAsAscii(message) {
  return JSON.stringify(message).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function answerHostCall(host, { name, parameters }) {
  try {
    return { value: host[name](...parameters) };
  } catch ({ code, message }) {
    return { error: { code, message } };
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
  const child = spawn('jsc', ['--useJIT=false', BRIDGE_PATH], {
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
      sendMessage(answerHostCall(host, hostCall));
    }
  }

  function runCommand(command) {
    sendMessage(command);
    return receiveResult();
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
    getPeakMemoryBytes: () => readPeakMemoryBytes(child.pid),
    stop: () => sendMessage({ kind: 'exit' }),
  };
}
