import type { Readings } from '@dive/core/sites';
import { DAY_MS, daysBetween } from '@dive/core/time';
import { formatFromNow, today } from '@/lib/dates';
import { currentLanguage, i18n } from '@/lib/i18n';

export function formatMeasure(value: number): string {
  return value.toLocaleString(currentLanguage(), { maximumFractionDigits: 1 });
}

/** "25 m visibility", "22 °C", "Weak current": those that were noted. */
export function wordReadings({ visibilityM, waterTempC, current }: Readings): string[] {
  return [
    visibilityM !== null && i18n.t('sites.visibility', { metres: formatMeasure(visibilityM) }),
    waterTempC !== null && i18n.t('sites.temperature', { degrees: formatMeasure(waterTempC) }),
    current !== null && i18n.t(`sites.currents.${current}`),
  ].filter((words) => words !== false);
}

/** "today", "yesterday" or "3 days ago". */
export function wordAge(observedOn: string): string {
  const days = daysBetween(observedOn, today());
  if (days > 1) return formatFromNow(Date.now() - days * DAY_MS);
  return i18n.t(days === 1 ? 'sites.yesterday' : 'sites.today');
}
