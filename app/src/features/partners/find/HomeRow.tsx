import { accountRoutes, type User } from '@dive/core/accounts';
import { MATCH_RADIUS_KM } from '@dive/core/partners';
import { profileRoutes } from '@dive/core/profile';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Switch } from '@/components';
import { call, queryClient, routeKey, useAction, writeQueue } from '@/lib/api';
import { townOf } from './wording';

// The switch moves at once, but the search must wait until the server knows.
const { write, usePending } = writeQueue(
  async (body: Pick<User, 'findableNearHome'>) => {
    const user = await call(profileRoutes.update, { body });
    queryClient.setQueryData(routeKey(accountRoutes.me, {}), user);
  },
  [accountRoutes.me],
);

export function HomeRow({ me }: { me: User }): ReactNode {
  const { t } = useTranslation();
  const { findableNearHome } = usePending().at(-1) ?? me;
  const change = useAction({ write });
  const title = t('partners.home.title');

  if (me.homeLat === null) {
    const label = t('partners.home.set');
    return (
      <Row
        icon="home"
        title={title}
        caption={t('partners.home.unset')}
        trailing={
          <Button variant="link" label={label} onPress={() => router.push('/edit-profile')} />
        }
      />
    );
  }
  const place = me.homePublic && me.homeName ? townOf(me.homeName) : undefined;
  return (
    <Row
      icon="home"
      title={title}
      caption={t(place ? 'partners.home.named' : 'partners.home.unnamed', {
        place,
        km: MATCH_RADIUS_KM,
      })}
      trailing={
        <Switch
          label={title}
          value={findableNearHome}
          onChange={(isOn) => change.run({ findableNearHome: isOn })}
        />
      }
    />
  );
}
