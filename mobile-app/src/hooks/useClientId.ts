import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** A creating request's `clientId`. It is constant for each mount, so a retry is stored once. */
export function useClientId(): string {
  const [clientId] = useState(randomUUID);
  return clientId;
}
