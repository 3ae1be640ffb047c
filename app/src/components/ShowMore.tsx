import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Paged } from '@/lib/api';
import { Button } from './Button';

/** Loads the next page of a short list that shares its screen with others. */
export function ShowMore({ query }: Pick<Paged<unknown>, 'query'>): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={t(query.isFetchNextPageError ? 'common.retry' : 'common.showMore')}
      busy={query.isFetchingNextPage}
      disabled={query.isPaused}
      onPress={query.fetchNextPage}
    />
  );
}
