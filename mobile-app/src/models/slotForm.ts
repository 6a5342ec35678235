import { addMinutes } from 'date-fns/addMinutes';
import * as v from 'valibot';

import { getLaterDate } from './calendar';
import { formatTimeRange } from './lessons';
import { listSlotsOnDate } from './schedule';
import { getStockholmDate, getStockholmInstant, getStockholmTime, type Instant } from './time';
import type { SlotConflict, SlotRead, SlotSeriesCreate } from '../services/api/generated';
import { vSlotSeriesCreate } from '../services/api/generated/valibot.gen';

const DEFAULT_START_TIME = '08:00';
const DEFAULT_DURATION_MIN = 60;
const DEFAULT_BREAK_MIN = 15;
const HOUR_MS = 3_600_000;

/** The series request, with its start as a date and a time in Sweden. */
export const slotFormSchema = v.object({
  ...v.required(v.omit(vSlotSeriesCreate, ['start'])).entries,
  date: v.pipe(v.string(), v.isoDate()),
  time: v.pipe(v.string(), v.isoTime()),
});

export type SlotFormValues = v.InferOutput<typeof slotFormSchema>;

type SlotTemplate = Pick<SlotRead, 'durationMin' | 'place' | 'category' | 'instructorId'> & {
  start: Instant;
};

export function buildSlotFormValues(template: SlotTemplate): SlotFormValues {
  return {
    date: getStockholmDate(template.start),
    time: getStockholmTime(template.start),
    durationMin: template.durationMin,
    place: template.place,
    category: template.category,
    instructorId: template.instructorId,
    consecutiveCount: 1,
    breakMin: DEFAULT_BREAK_MIN,
    weekCount: 1,
    skipConflicts: false,
  };
}

export function buildSlotSeries({
  date,
  time,
  ...fields
}: SlotFormValues): Required<SlotSeriesCreate> {
  return { ...fields, start: getStockholmInstant(date, time).toISOString() };
}

interface SuggestionOptions {
  date: string;
  instructorId: string;
  /** The week around `date`, by start. */
  slots: SlotRead[];
  defaultPlace: string;
  now: Date;
}

/** A slot like the instructor's latest, after their last one on `date` and never in the past. */
export function suggestSlot(options: SuggestionOptions): SlotFormValues {
  const { instructorId, defaultPlace, now } = options;
  const date = getLaterDate(options.date, getStockholmDate(now));
  const ownSlots = options.slots.filter(
    (slot) => slot.instructorId === instructorId && slot.status !== 'cancelled',
  );
  const previousSlot = listSlotsOnDate(ownSlots, date).at(-1);
  const start = previousSlot
    ? addMinutes(previousSlot.end, DEFAULT_BREAK_MIN)
    : getStockholmInstant(date, DEFAULT_START_TIME);
  const nextFullHour = new Date((Math.floor(now.getTime() / HOUR_MS) + 1) * HOUR_MS);
  const latestSlot = previousSlot ?? ownSlots.at(-1);

  return buildSlotFormValues({
    instructorId,
    start: start > now ? start : nextFullHour,
    durationMin: latestSlot?.durationMin ?? DEFAULT_DURATION_MIN,
    place: latestSlot?.place ?? defaultPlace,
    category: latestSlot?.category ?? 'car',
  });
}

/** 09:30–10:30 */
export function formatConflictTime({ start, durationMin }: SlotConflict): string {
  return formatTimeRange({ start, end: addMinutes(start, durationMin).toISOString() });
}
