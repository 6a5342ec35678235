import type { APIRequestContext } from '@playwright/test';
import type { Category, SchoolRead } from 'mobile-app/src/services/api/generated';

import { API_URL } from './addresses';

export interface Login {
  id: string;
  email: string;
  username: string;
  displayName: string;
  password: string;
  token: string;
}

interface StudentOptions {
  schoolId?: string;
  hasGrant?: boolean;
  category?: Category;
  displayName?: string;
}

/** Arranges and reads server data, so that a test uses the screens only for its own idea. */
export class Api {
  constructor(private readonly request: APIRequestContext) {}

  async send<Body>(
    login: Login | null,
    method: string,
    path: string,
    data?: object,
  ): Promise<Body> {
    const response = await this.request.fetch(API_URL + path, {
      method,
      data,
      headers: login ? { Authorization: `Bearer ${login.token}` } : {},
      failOnStatusCode: true,
      maxRetries: 1,
    });
    return response.status() === 204 ? (undefined as Body) : response.json();
  }

  get<Body>(login: Login | null, path: string) {
    return this.send<Body>(login, 'GET', path);
  }

  post<Body>(login: Login | null, path: string, data?: object) {
    return this.send<Body>(login, 'POST', path, data);
  }

  createSchool() {
    return this.post<{ school: SchoolRead; admin: Login; instructor: Login }>(
      null,
      '/fixtures/schools',
    );
  }

  createStudent(options: StudentOptions = {}) {
    return this.post<Login>(null, '/fixtures/students', options);
  }

  /** All tests share these accounts, so a test changes nothing that others see. */
  getSeededLogin(name: 'student' | 'trial' | 'instructor' | 'admin') {
    return this.post<Login>(null, `/fixtures/seeded-logins/${name}`);
  }

  listMail(recipient: string) {
    return this.get<{ subject: string; body: string }[]>(
      null,
      `/fixtures/mail?recipient=${encodeURIComponent(recipient)}`,
    );
  }
}
