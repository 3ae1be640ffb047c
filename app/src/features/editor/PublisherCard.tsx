import { organizationRoutes } from '@dive/core/organizations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceField } from '@/components';
import { usePagedQuery } from '@/lib/api';
import type { ActivityForm } from './use-activity-form';

/** A diver who represents no organization has nothing to choose. */
export function PublisherCard({ form }: { form: ActivityForm }): ReactNode {
  const { t } = useTranslation();
  const { items } = usePagedQuery(
    organizationRoutes.mine,
    { query: { represented: true, limit: 100 } },
    { staleTime: 0 },
  );
  if (items.length === 0 && !form.formState.defaultValues?.orgId) return null;
  return (
    <Card>
      <ChoiceField
        control={form.control}
        name="orgId"
        label={t('organizations.publishAs.label')}
        hint={t('organizations.publishAs.hint')}
        options={[
          { value: null, label: t('organizations.publishAs.me') },
          ...items.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
    </Card>
  );
}
