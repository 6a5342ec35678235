import { useEffect, useState } from 'react';

import { getStockholmDate } from '../models/time';
import { subscribeToClock } from '../services/clock';

/** The current date in Sweden, as `YYYY-MM-DD`. */
export function useToday(): string {
  const [today, setToday] = useState(() => getStockholmDate(new Date()));
  useEffect(() => subscribeToClock(() => setToday(getStockholmDate(new Date()))), []);
  return today;
}
