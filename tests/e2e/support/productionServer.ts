import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { API_PORT } from './addresses';

const CLI_ARGUMENTS = ['-C', 'services/api', 'run', 'milstolpe'];
const SMTP_PORT = API_PORT + 3;

/** The `milstolpe` command with production settings, on its own empty database and mail server. */
export class ProductionServer {
  readonly port = API_PORT + 2;
  readonly url = `http://127.0.0.1:${this.port}`;

  private readonly processes: ChildProcess[] = [];
  private environment = process.env;
  private outputLines!: AsyncIterator<string>;

  async createEnvironment() {
    const child = spawn(
      'poetry',
      ['-P', 'services/api', 'run', 'python', '-m', 'dev.api.empty_installation'],
      {
        env: { ...process.env, API_PORT: String(this.port), SMTP_PORT: String(SMTP_PORT) },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    this.processes.unshift(child);
    this.outputLines = createInterface(child.stdout)[Symbol.asyncIterator]();
    this.environment = { ...process.env, ...(await this.readJsonLine()) };
  }

  async runCommand(...commandArguments: string[]) {
    await promisify(execFile)('poetry', [...CLI_ARGUMENTS, ...commandArguments], {
      env: this.environment,
    });
  }

  async start() {
    this.processes.unshift(
      spawn('poetry', [...CLI_ARGUMENTS, 'serve'], { env: this.environment, stdio: 'ignore' }),
    );
    await expect(() => fetch(`${this.url}/health`)).toPass();
  }

  receiveMail(): Promise<{ recipients: string[]; body: string }> {
    return this.readJsonLine();
  }

  async stop() {
    for (const child of this.processes) {
      if (child.kill()) {
        await once(child, 'exit');
      }
    }
  }

  private async readJsonLine() {
    return JSON.parse((await this.outputLines.next()).value);
  }
}
