import { createRequiredContext } from './createRequiredContext';
import type { AccountRead } from '../services/api/generated';

/** The signed-in user's account. It is loaded, or restored from the phone, before any screen shows. */
export const [AccountContext, useAccount] = createRequiredContext<AccountRead>('AccountContext');
