import { HttpStatusCode, isAxiosError } from 'axios';

import { assertSignedIn } from './assertSignedIn';
import { type Attempt, sortNewestFirst, type StoredAttempt } from '../../models/attempts';
import type { AuthSession } from '../../models/authSession';
import { getErrorReason, isConnectionError } from '../api/errors';
import { fetchAllPages } from '../api/fetchAllPages';
import { type AttemptRead, listAttempts, submitAttempt } from '../api/generated';
import { createObservable } from '../createObservable';
import { createSequentialRunner } from '../createSequentialRunner';
import type { KeyValueStorage } from '../device';
import { type DownloadCheckpoint, HistoryStorage } from '../storage/HistoryStorage';
import { loadQueue, removeQueuedAttempt, saveQueuedAttempt } from '../storage/unsentTestStorage';

const REJECTION_STATUSES = new Set<number | undefined>([
  HttpStatusCode.Forbidden,
  HttpStatusCode.Conflict,
  HttpStatusCode.UnprocessableEntity,
]);

/** Whether the API itself, not a proxy or captive portal, refused the attempt permanently. */
function isRejection(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    REJECTION_STATUSES.has(error.response?.status) &&
    getErrorReason(error) !== null
  );
}

function markSynchronized(attempt: Attempt): StoredAttempt {
  return { ...attempt, syncStatus: 'synchronized' };
}

function findLatestReceivedAt(attempts: AttemptRead[]): string | undefined {
  return attempts
    .map(({ receivedAt }) => receivedAt)
    .sort((first, second) => Date.parse(second) - Date.parse(first))[0];
}

/** One user's finished tests: the queue of those not yet sent, and a copy of the server's. */
export class AttemptStore {
  /** Newest first. */
  readonly attempts = createObservable<StoredAttempt[]>([]);
  readonly checkpoint = createObservable<DownloadCheckpoint | null>(null);

  private readonly historyStorage: HistoryStorage;
  private readonly runSequentially = createSequentialRunner();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly authSession: AuthSession,
  ) {
    this.historyStorage = new HistoryStorage(storage, authSession.userId);
  }

  async load(): Promise<void> {
    const [history, queue, checkpoint] = await Promise.all([
      this.historyStorage.loadAttempts(),
      loadQueue(this.storage, this.authSession.userId),
      this.historyStorage.loadCheckpoint(),
    ]);
    this.checkpoint.set(checkpoint);
    this.mergeAttempts([...history.map(markSynchronized), ...queue]);
  }

  enqueue(attempt: Attempt): Promise<void> {
    return this.saveInQueue({ ...attempt, syncStatus: 'pending' });
  }

  /** Sends the queue, then downloads what the phone lacks. Concurrent calls run in sequence. */
  synchronize(): Promise<void> {
    return this.runSequentially(async () => {
      await this.sendQueue();
      await this.downloadNewAttempts();
    });
  }

  private filterByStatus(status: StoredAttempt['syncStatus']): StoredAttempt[] {
    return this.attempts.get().filter(({ syncStatus }) => syncStatus === status);
  }

  private async sendQueue(): Promise<void> {
    for (const attempt of this.filterByStatus('pending').reverse()) {
      try {
        await this.sendAttempt(attempt);
      } catch (error) {
        assertSignedIn(this.authSession);
        if (isConnectionError(error)) {
          throw error;
        }
        // After any other failure the attempt stays queued, and the next one is sent.
        if (isRejection(error)) {
          await this.saveInQueue({ ...attempt, syncStatus: 'rejected' });
        }
      }
    }
  }

  private async sendAttempt(attempt: Attempt): Promise<void> {
    const { id, type, category, questionIds, answers, startedAt, finishedAt, timeLimitMin } =
      attempt;
    const { data: scoredAttempt } = await submitAttempt({
      auth: this.authSession.token,
      body: { id, type, category, questionIds, answers, startedAt, finishedAt, timeLimitMin },
    });
    await this.saveInHistory([scoredAttempt]);
    await removeQueuedAttempt(this.storage, this.authSession.userId, id);
  }

  private async downloadNewAttempts(): Promise<void> {
    const receivedAfter = this.checkpoint.get()?.receivedAfter ?? null;
    const attempts = await fetchAllPages((pageQuery) =>
      listAttempts({ auth: this.authSession.token, query: { ...pageQuery, receivedAfter } }),
    );
    const synchronizedIds = new Set(this.filterByStatus('synchronized').map(({ id }) => id));
    const newAttempts = attempts.filter(({ id }) => !synchronizedIds.has(id));
    if (newAttempts.length > 0) {
      await this.saveInHistory(newAttempts);
    }
    const checkpoint = { receivedAfter: findLatestReceivedAt(attempts) ?? receivedAfter };
    assertSignedIn(this.authSession);
    await this.historyStorage.saveCheckpoint(checkpoint);
    this.checkpoint.set(checkpoint);
  }

  private async saveInQueue(attempt: StoredAttempt): Promise<void> {
    await saveQueuedAttempt(this.storage, this.authSession.userId, attempt);
    this.mergeAttempts([attempt]);
  }

  private async saveInHistory(attempts: Attempt[]): Promise<void> {
    assertSignedIn(this.authSession);
    await this.historyStorage.saveAttempts(attempts);
    this.mergeAttempts(attempts.map(markSynchronized));
  }

  /** A later item of `changedAttempts` replaces an earlier or existing one with the same id. */
  private mergeAttempts(changedAttempts: StoredAttempt[]): void {
    const attemptById = new Map(
      [...this.attempts.get(), ...changedAttempts].map((attempt) => [attempt.id, attempt]),
    );
    this.attempts.set(sortNewestFirst([...attemptById.values()]));
  }
}
