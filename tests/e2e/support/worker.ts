import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import type { Api } from './api';

/** A second API process on the tests' database, which a test can kill without harming others. */
export class ApiWorker {
  /** The system chooses it at the first start, and a restart keeps it. */
  port = 0;

  private process: ChildProcess | null = null;

  constructor(private readonly api: Api) {}

  async start() {
    const environment = await this.api.get<object>(null, '/fixtures/worker-environment');
    const child = spawn('poetry', ['-P', 'services/api', 'run', 'python', '-m', 'dev.api.worker'], {
      env: { ...process.env, ...environment, API_PORT: String(this.port) },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.process = child;
    const [output] = await once(child.stdout, 'data');
    this.port = Number(String(output));
  }

  /** Stops the process with its sockets open, so that frames are sent and never answered. */
  suspend() {
    this.process?.kill('SIGSTOP');
  }

  async kill() {
    if (this.process?.kill('SIGKILL')) {
      await once(this.process, 'exit');
    }
    this.process = null;
  }
}
