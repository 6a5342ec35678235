import { AttemptStore } from './AttemptStore';
import { QuestionArchive } from './QuestionArchive';
import type { AuthSession } from '../../models/authSession';
import { type RunningTest, scoreTest } from '../../models/runningTest';
import { createObservable } from '../createObservable';
import { createSequentialRunner } from '../createSequentialRunner';
import type { DeviceServices } from '../device';
import { loadRunningTest, saveRunningTest } from '../storage/unsentTestStorage';

/** One user's tests on this phone: the running one, the finished ones and their questions. */
export class StudyStore {
  readonly runningTest = createObservable<RunningTest | null>(null);
  readonly attemptStore: AttemptStore;
  readonly questionArchive: QuestionArchive;
  private readonly runSequentially = createSequentialRunner();

  constructor(
    private readonly deviceServices: Pick<DeviceServices, 'keyValueStorage' | 'fileStorage'>,
    private readonly authSession: AuthSession,
  ) {
    this.attemptStore = new AttemptStore(deviceServices.keyValueStorage, authSession);
    this.questionArchive = new QuestionArchive(deviceServices.fileStorage, authSession);
  }

  async load(): Promise<void> {
    const [test] = await Promise.all([
      loadRunningTest(this.deviceServices.keyValueStorage, this.authSession.userId),
      this.attemptStore.load(),
      this.questionArchive.load(),
    ]);
    // The app can be killed after `submitTest` has queued the result and before it removes the test.
    const isSubmitted = this.attemptStore.attempts.get().some(({ id }) => id === test?.id);
    this.runningTest.set(isSubmitted ? null : test);
  }

  /** Publishes `test` at once and then stores it. Null discards the running test. */
  saveTest(test: RunningTest | null): Promise<void> {
    this.runningTest.set(test);
    return saveRunningTest(this.deviceServices.keyValueStorage, this.authSession.userId, test);
  }

  /** Queues the running test's result. If that fails, the test keeps running with its answers. */
  submitTest(now: Date): Promise<void> {
    // The deadline and the student can submit at the same time.
    return this.runSequentially(async () => {
      const test = this.runningTest.get();
      if (!test) {
        return;
      }
      // A failed write to the archive must not block the result; the server has the questions.
      await Promise.allSettled([this.questionArchive.addQuestions(test.questions)]);
      await this.attemptStore.enqueue(scoreTest(test, now));
      if (this.runningTest.get()?.id === test.id) {
        await this.saveTest(null);
      }
    });
  }
}
