import { i18n } from '../i18n';
import type { PrivateSessionRead } from './api/generated';
import { createFormatters } from '../i18n/formatters';

/** The plan of a private session as plain text, for a supervisor who does not have the app. */
export function buildPrivateSessionMessage(
  { date, durationMin, routeNote, supervisorName }: PrivateSessionRead,
  focusStepTitles: string[],
): string {
  const { formatDate, formatMinutes } = createFormatters(i18n.language);
  const lines: string[] = [
    i18n.t('training.private.message.heading', {
      date: formatDate(date, 'long'),
      duration: formatMinutes(durationMin),
    }),
    i18n.t('training.private.message.supervisor', { name: supervisorName }),
  ];

  if (routeNote) {
    lines.push(i18n.t('training.private.message.route', { route: routeNote }));
  }
  if (focusStepTitles.length > 0) {
    lines.push(i18n.t('training.private.message.focus'));
    lines.push(...focusStepTitles.map((title) => `• ${title}`));
  }
  return lines.join('\n');
}
