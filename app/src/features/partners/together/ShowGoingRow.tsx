import { activityRoutes, type Activity, type Registration } from '@dive/core/activities';
import { registrationRoutes } from '@dive/core/registrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Switch } from '@/components';
import { useVisibility } from '@/features/profile/queries';
import { call, routeKey } from '@/lib/api';

export function ShowGoingRow({ registration }: { registration: Registration }): ReactNode {
  const { t } = useTranslation();
  const { id, activityId } = registration;
  const change = useVisibility<Activity>(
    routeKey(activityRoutes.get, { params: { id: activityId } }),
    (activity, showGoing) => ({
      ...activity,
      registration: { ...registration, showGoing },
    }),
    (showGoing) => call(registrationRoutes.update, { params: { id }, body: { showGoing } }),
  );
  const title = t('registrations.form.showGoing');
  return (
    <Row
      icon="users"
      title={title}
      caption={t('registrations.form.showGoingCaption')}
      trailing={<Switch label={title} value={registration.showGoing} onChange={change.run} />}
    />
  );
}
