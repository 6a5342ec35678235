import { readJson, readJsonByPrefix, writeJson } from './jsonStorage';
import { getUserKey } from './storageKeys';
import { getItemAt } from '../../models/arrays';
import type { Attempt } from '../../models/attempts';
import type { SubjectArea } from '../api/generated';
import type { KeyValueStorage } from '../device';

const UNANSWERED = '-';

type QuestionRow = [questionId: string, chapterId: string, subjectArea: SubjectArea];

type ArrayField = 'questionIds' | 'chapterIds' | 'subjectAreas' | 'answers' | 'correctness';

interface CompactAttempt extends Omit<Attempt, ArrayField> {
  /** Indexes into the question table. */
  rowIndexes: number[];
  /** One character per question: the option's index, or `UNANSWERED`. */
  answers: string;
  /** One character per question: 1 or 0. */
  correctness: string;
}

export interface DownloadCheckpoint {
  /** The latest `receivedAt` among the downloaded attempts; null if there were none. */
  receivedAfter: string | null;
}

/**
 * One user's attempts that the server holds, one key each. They refer to an append-only table of
 * questions, because 1,000 Final tests with their UUIDs would exceed Android's 6 MB.
 */
export class HistoryStorage {
  private readonly tableKey: string;
  private readonly attemptPrefix: string;
  private readonly checkpointKey: string;
  private questionTable: QuestionRow[] = [];
  private rowIndexByText = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.tableKey = getUserKey(userId, 'history.v1/questions');
    this.attemptPrefix = getUserKey(userId, 'history.v1/attempts/');
    this.checkpointKey = getUserKey(userId, 'history.v1/checkpoint');
  }

  /** Must complete before `saveAttempts` is called, because it reads the question table. */
  async loadAttempts(): Promise<Attempt[]> {
    this.questionTable = (await readJson<QuestionRow[]>(this.storage, this.tableKey)) ?? [];
    this.rowIndexByText = new Map(this.questionTable.map((row, index) => [row.join(), index]));
    const attempts = await readJsonByPrefix<CompactAttempt>(this.storage, this.attemptPrefix);
    return attempts.map((attempt) => this.decodeAttempt(attempt));
  }

  saveAttempts(attempts: Attempt[]): Promise<void> {
    const entries = attempts.map((attempt): [string, string] => [
      this.attemptPrefix + attempt.id,
      JSON.stringify(this.encodeAttempt(attempt)),
    ]);
    return this.storage.multiSet([[this.tableKey, JSON.stringify(this.questionTable)], ...entries]);
  }

  /** Returns null until the first download has completed. */
  loadCheckpoint(): Promise<DownloadCheckpoint | null> {
    return readJson(this.storage, this.checkpointKey);
  }

  saveCheckpoint(checkpoint: DownloadCheckpoint): Promise<void> {
    return writeJson(this.storage, this.checkpointKey, checkpoint);
  }

  private findOrAppendRow(row: QuestionRow): number {
    let rowIndex = this.rowIndexByText.get(row.join());
    if (rowIndex === undefined) {
      rowIndex = this.questionTable.length;
      this.questionTable.push(row);
      this.rowIndexByText.set(row.join(), rowIndex);
    }
    return rowIndex;
  }

  private encodeAttempt(attempt: Attempt): CompactAttempt {
    const { id, type, category, startedAt, finishedAt, timeLimitMin, score, passed } = attempt;
    return {
      id,
      type,
      category,
      startedAt,
      finishedAt,
      timeLimitMin,
      score,
      passed,
      rowIndexes: attempt.questionIds.map((questionId, index) =>
        this.findOrAppendRow([
          questionId,
          getItemAt(attempt.chapterIds, index),
          getItemAt(attempt.subjectAreas, index),
        ]),
      ),
      answers: attempt.answers.map((answer) => answer ?? UNANSWERED).join(''),
      correctness: attempt.correctness.map(Number).join(''),
    };
  }

  private decodeAttempt({ rowIndexes, answers, correctness, ...fields }: CompactAttempt): Attempt {
    const rows = rowIndexes.map((rowIndex) => getItemAt(this.questionTable, rowIndex));
    return {
      ...fields,
      questionIds: rows.map((row) => row[0]),
      chapterIds: rows.map((row) => row[1]),
      subjectAreas: rows.map((row) => row[2]),
      answers: answers.split('').map((answer) => (answer === UNANSWERED ? null : Number(answer))),
      correctness: correctness.split('').map((digit) => digit === '1'),
    };
  }
}
