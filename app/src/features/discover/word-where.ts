import { i18n } from '@/lib/i18n';
import type { Where } from './search';

export function wordWhere({ kind, label }: Where): string {
  if (kind === 'place') return label;
  return i18n.t(kind === 'device' ? 'discover.nearMe.label' : 'discover.search.area');
}
