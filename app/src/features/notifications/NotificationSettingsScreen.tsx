import {
  NOTIFICATION_PREFS,
  notificationRoutes,
  type NotificationPref,
  type NotificationPrefs,
} from '@dive/core/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, QueryFallback, Row, Screen, SignedInOnly, Switch, Text } from '@/components';
import { call, flipCached, routeKey, useAction, useRouteQuery } from '@/lib/api';
import { PREF_ICONS } from './describe';

function PrefRow({ pref, value }: { pref: NotificationPref; value: boolean }): ReactNode {
  const { t } = useTranslation();
  const title = t(`notifications.prefs.${pref}.title`);
  const save = useAction({
    write: (on: boolean) => call(notificationRoutes.updatePrefs, { body: { [pref]: on } }),
    refreshes: [notificationRoutes.prefs],
    optimistic: flipCached<NotificationPrefs>(
      routeKey(notificationRoutes.prefs, {}),
      (all, on) => ({ ...all, [pref]: on }),
    ),
  });
  return (
    <Row
      icon={PREF_ICONS[pref]}
      title={title}
      caption={t(`notifications.prefs.${pref}.caption`)}
      trailing={<Switch label={title} value={value} onChange={save.run} />}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useRouteQuery(notificationRoutes.prefs, {}, { offline: true });
  const prefs = query.data;
  const title = t('notifications.settings.title');
  return (
    <Screen title={title}>
      <SignedInOnly icon="bell" title={t('notifications.title')} message={t('notifications.guest')}>
        {prefs ? (
          <Card>
            {NOTIFICATION_PREFS.map((pref) => (
              <PrefRow key={pref} pref={pref} value={prefs[pref]} />
            ))}
          </Card>
        ) : (
          <QueryFallback query={query} />
        )}
        <Text variant="caption">{t('notifications.settings.note')}</Text>
      </SignedInOnly>
    </Screen>
  );
}
