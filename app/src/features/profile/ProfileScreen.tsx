import type { User } from '@dive/core/accounts';
import { RANKS } from '@dive/core/profile';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  IdentityCard,
  Pill,
  QueryFallback,
  Row,
  Screen,
  SignedInOnly,
} from '@/components';
import { signOut, useMe } from '@/features/accounts/session';
import { Bell } from '@/features/notifications/Bell';
import { DetailsCard } from './DetailsCard';
import { CertificationsCard, DocumentsCard, EquipmentCard } from './ItemCards';
import { useCertifications } from './queries';

function Identity({ me }: { me: User }): ReactNode {
  const { t } = useTranslation();
  const cards = useCertifications().data?.items ?? [];
  const rank = RANKS.filter((one) => cards.some((card) => card.rank === one)).at(-1);
  return (
    <IdentityCard diver={me} pills={rank && <Pill label={t(`profile.ranks.${rank}`)} />}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          label={t('profile.edit')}
          onPress={() => router.push('/edit-profile')}
        />
        <Button
          className="grow"
          variant="outline"
          label={t('profile.preview')}
          onPress={() => router.push(`/diver/${me.username}?preview=1`)}
        />
      </View>
    </IdentityCard>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMe();
  const me = query.data;
  const actions = (
    <>
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
      <Bell />
    </>
  );
  return (
    <Screen
      tabRoot
      title={t('common.tabs.profile')}
      actions={actions}
      savedAt={me && query.dataUpdatedAt}
    >
      <SignedInOnly
        icon="user"
        title={t('profile.guest.title')}
        message={t('profile.guest.message')}
      >
        {me ? (
          <>
            <Identity me={me} />
            <Card>
              <Row
                icon="calendar"
                title={t('profile.myActivities')}
                onPress={() => router.push('/my-activities')}
              />
            </Card>
            <CertificationsCard />
            <DocumentsCard />
            <EquipmentCard />
            <DetailsCard me={me} />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
        <Button variant="outline" icon="log-out" label={t('accounts.signOut')} onPress={signOut} />
      </SignedInOnly>
    </Screen>
  );
}
