import type { Engine, EngineHost } from './contract';
import { createEngine } from './createEngine';

const globals = globalThis as unknown as {
  checklineHost: EngineHost;
  ChecklineEngine: Engine;
};

globals.ChecklineEngine = createEngine(globals.checklineHost);
