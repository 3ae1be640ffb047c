import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import type { Paged } from '@/lib/api';

/** Loads the next page of a short list that shares its screen with others. */
export function ShowMore({ query }: Pick<Paged<unknown>, 'query'>): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={t(query.isFetchNextPageError ? 'common.retry' : 'friends.showMore')}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
