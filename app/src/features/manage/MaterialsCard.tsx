import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, QueryFallback } from '@/components';
import type { SectionProps } from '@/features/activities/detail/use-activity';
import { MaterialRow } from './MaterialRow';
import { useMaterials } from './materials-query';

function Materials({ activityId }: { activityId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useMaterials(activityId);
  const materials = query.data?.items ?? [];
  if (query.data ? materials.length === 0 : !query.isError) return null;
  return (
    <Card title={t('manage.materials.title')}>
      {!query.data && <QueryFallback query={query} />}
      {materials.map((material) => (
        <MaterialRow key={material.id} material={material} />
      ))}
    </Card>
  );
}

/** On an activity's page, for its organizers and confirmed participants. */
export function MaterialsCard({ activity: { id, standing } }: SectionProps): ReactNode {
  const mayRead = standing?.status === 'confirmed' || standing?.canManage;
  return mayRead ? <Materials activityId={id} /> : null;
}
