import { assertSignedIn } from './assertSignedIn';
import type { StoredAttempt } from '../../models/attempts';
import type { AuthSession } from '../../models/authSession';
import { type ContentBundle, getAttempt, type QuestionRead } from '../api/generated';
import { createObservable } from '../createObservable';
import { createSequentialRunner } from '../createSequentialRunner';
import type { FileStorage } from '../device';
import { getUserKey } from '../storage/storageKeys';

/**
 * One copy of each question in the user's history. It keeps a result readable offline after its
 * questions leave the bundle: when they are retired, the grant expires or the category changes.
 */
export class QuestionArchive {
  readonly questionById = createObservable<ReadonlyMap<string, QuestionRead>>(new Map());

  private readonly path: string;
  private readonly runSequentially = createSequentialRunner();

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly authSession: AuthSession,
  ) {
    this.path = getUserKey(authSession.userId, 'question-archive.v1.json');
  }

  async load(): Promise<void> {
    const json = await this.fileStorage.readText(this.path);
    this.setQuestions(JSON.parse(json ?? '[]') as QuestionRead[]);
  }

  async addQuestions(questions: QuestionRead[]): Promise<void> {
    const newQuestions = questions.filter(({ id }) => !this.questionById.get().has(id));
    if (newQuestions.length === 0) {
      return;
    }
    const allQuestions = [...this.questionById.get().values(), ...newQuestions];
    this.setQuestions(allQuestions);
    await this.runSequentially(async () => {
      assertSignedIn(this.authSession);
      await this.fileStorage.writeText(this.path, JSON.stringify(allQuestions));
    });
  }

  /** Adds the questions of `attempts` from `course`, and downloads those that it lacks. */
  async addMissingQuestions(
    attempts: StoredAttempt[],
    { questions, locale }: Pick<ContentBundle, 'questions' | 'locale'>,
  ): Promise<void> {
    const incompleteAttempts = attempts.filter((attempt) => this.lacksQuestions(attempt));
    const questionIds = new Set(incompleteAttempts.flatMap((attempt) => attempt.questionIds));
    await this.addQuestions(questions.filter(({ id }) => questionIds.has(id)));

    for (const attempt of incompleteAttempts) {
      if (attempt.syncStatus === 'synchronized' && this.lacksQuestions(attempt)) {
        const { data } = await getAttempt({
          auth: this.authSession.token,
          path: { attempt_id: attempt.id },
          query: { locale },
        });
        await this.addQuestions(data.questions);
      }
    }
  }

  private lacksQuestions({ questionIds }: StoredAttempt): boolean {
    const questionById = this.questionById.get();
    return questionIds.some((questionId) => !questionById.has(questionId));
  }

  private setQuestions(questions: QuestionRead[]): void {
    this.questionById.set(new Map(questions.map((question) => [question.id, question])));
  }
}
