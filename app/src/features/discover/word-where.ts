import { i18n } from '@/lib/i18n';
import type { Where } from './search';

/** "Dahab, Egypt": the region told namesakes apart while choosing, and would not fit a field. */
function withoutRegion(label: string): string {
  const parts = label.split(', ');
  return parts.length > 2 ? `${parts[0]}, ${parts.at(-1)}` : label;
}

export function wordWhere({ kind, label }: Where): string {
  if (kind === 'place') return withoutRegion(label);
  return i18n.t(kind === 'device' ? 'discover.nearMe.label' : 'discover.search.area');
}
