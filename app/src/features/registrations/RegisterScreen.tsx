import { isActive, phaseOf, type Activity } from '@dive/core/activities';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback, Screen, SignedInOnly } from '@/components';
import { useMe } from '@/features/accounts/session';
import { useActivity } from '@/features/activities/detail/use-activity';
import { goBack } from '@/lib/navigation';
import { useNow } from '@/lib/use-now';
import { RegisterForm } from './RegisterForm';

function takesForm(activity: Activity, now: string): boolean {
  const status = activity.standing?.status;
  return isActive(status) || (status !== 'rejected' && phaseOf(activity, now) === 'open');
}

/** Registers, or amends the registration that the diver already has. */
export function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useActivity(useLocalSearchParams<{ id: string }>().id);
  const me = useMe();
  const now = useNow();
  // What was loaded for a guest has no standing.
  const activity = query.data?.standing ? query.data : undefined;
  // Once shown, the form stays, so that a deadline passing takes nothing that was typed.
  const [wasShown, setWasShown] = useState(false);
  if (activity && me.data && (wasShown || takesForm(activity, now))) {
    if (!wasShown) setWasShown(true);
    return <RegisterForm activity={activity} showedGoing={me.data.showGoing} />;
  }

  return (
    <Screen title={t('registrations.form.title')}>
      <SignedInOnly
        icon="user"
        title={t('registrations.form.signInTitle')}
        message={t('registrations.form.signInMessage')}
      >
        {activity && me.data ? (
          <EmptyState
            icon="lock"
            title={t('registrations.form.notOpen')}
            message={t('registrations.form.notOpenMessage')}
            action={{ label: t('common.notFound.action'), onPress: goBack }}
          />
        ) : (
          <QueryFallback query={activity ? me : query} />
        )}
      </SignedInOnly>
    </Screen>
  );
}
