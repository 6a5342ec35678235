import { jwtDecode } from 'jwt-decode';

import type { Role } from '../services/api/generated';

export interface AuthSession {
  token: string;
  userId: string;
  role: Role;
}

export function parseToken(token: string): AuthSession {
  const { sub, role } = jwtDecode<{ sub: string; role: Role }>(token);
  return { token, userId: sub, role };
}
