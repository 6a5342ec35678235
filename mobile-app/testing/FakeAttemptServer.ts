import type { InternalAxiosRequestConfig } from 'axios';

import { mockApi } from './fakeApi';
import type { AttemptCreate, AttemptRead } from '../src/services/api/generated';

/** In `losesResponses` the server handles each request, but no response arrives. */
export type ServerMode =
  'online' | 'offline' | 'losesResponses' | 'unavailable' | 'unauthenticated';

/** Answers `POST /attempts` and `GET /attempts`. A user's token is the user's id. */
export class FakeAttemptServer {
  mode: ServerMode = 'online';
  readonly attempts: AttemptRead[] = [];
  /** The status with which the submission of an attempt id fails. */
  readonly errorStatusById = new Map<string, number>();
  readonly handleRequest = mockApi((request) => this.createResponse(request));

  listIds(userId: string): string[] {
    return this.attempts.filter((attempt) => attempt.userId === userId).map(({ id }) => id);
  }

  private createResponse(request: InternalAxiosRequestConfig) {
    if (this.mode === 'offline') {
      return 'connectionError';
    }
    if (this.mode === 'unavailable') {
      return { status: 503, data: { reason: 'service_unavailable' } };
    }
    if (this.mode === 'unauthenticated') {
      return { status: 401, data: { reason: 'unauthenticated' } };
    }
    const userId = String(request.headers.Authorization).replace('Bearer ', '');
    const response =
      request.method === 'post'
        ? this.submitAttempt(userId, JSON.parse(request.data))
        : this.listAttempts(
            userId,
            new URL(request.url ?? '').searchParams.get('receivedAfter') ?? '',
          );
    return this.mode === 'losesResponses' ? 'connectionError' : response;
  }

  private submitAttempt(userId: string, body: AttemptCreate) {
    const status = this.errorStatusById.get(body.id);
    if (status) {
      return { status, data: { reason: 'invalid_request' } };
    }
    if (!this.attempts.some(({ id }) => id === body.id)) {
      const correctness = body.answers.map((answer) => answer === 0);
      this.attempts.push({
        ...body,
        userId,
        correctness,
        chapterIds: body.questionIds.map(() => 'chapter-id'),
        subjectAreas: body.questionIds.map(() => 'rules'),
        receivedAt: new Date(this.attempts.length * 1000).toISOString(),
        timeLimitMin: null,
        score: correctness.filter(Boolean).length,
        passed: null,
      });
    }
    return { status: 201, data: this.attempts.find(({ id }) => id === body.id) };
  }

  private listAttempts(userId: string, receivedAfter: string) {
    const items = this.attempts.filter(
      (attempt) => attempt.userId === userId && attempt.receivedAt > receivedAfter,
    );
    return { data: { items, nextCursor: null } };
  }
}
