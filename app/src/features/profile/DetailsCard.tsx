import { accountRoutes, type User } from '@dive/core/accounts';
import {
  profileRoutes,
  SPOKEN_LANGUAGE_NAMES,
  type Interest,
  type SpokenLanguage,
} from '@dive/core/profile';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, type IconName } from '@/components';
import { call, routeKey } from '@/lib/api';
import { formatDay } from '@/lib/dates';
import { useVisibility } from './queries';
import { VisibilitySwitch } from './VisibilitySwitch';

interface DetailProps {
  me: User;
  detail: 'home' | 'loggedDives' | 'lastDive' | 'languages' | 'interests';
  icon: IconName;
  value: string | null | undefined;
}

function Detail({ me, detail, icon, value }: DetailProps): ReactNode {
  const { t } = useTranslation();
  const flag = `${detail}Public` as const;
  const visibility = useVisibility<User>(
    routeKey(accountRoutes.me, {}),
    (user, isPublic) => ({ ...user, [flag]: isPublic }),
    (isPublic) => call(profileRoutes.update, { body: { [flag]: isPublic } }),
  );
  const name = t(`profile.details.${detail}`);
  return (
    <Row
      icon={icon}
      title={name}
      caption={value || t('profile.notSet')}
      onPress={() => router.push('/edit-profile')}
      trailing={<VisibilitySwitch name={name} isPublic={me[flag]} onChange={visibility.run} />}
    />
  );
}

export function DetailsCard({ me }: { me: User }): ReactNode {
  const { t } = useTranslation();
  const languages = me.languages.map((code) => SPOKEN_LANGUAGE_NAMES[code as SpokenLanguage]);
  const interests = me.interests.map((interest) => t(`profile.interests.${interest as Interest}`));
  return (
    <Card title={t('profile.details.title')}>
      <Detail me={me} detail="home" icon="home" value={me.homeName} />
      <Detail me={me} detail="loggedDives" icon="book-open" value={me.loggedDives?.toString()} />
      <Detail
        me={me}
        detail="lastDive"
        icon="calendar"
        value={me.lastDiveOn && formatDay(me.lastDiveOn)}
      />
      <Detail me={me} detail="languages" icon="globe" value={languages.join(', ')} />
      <Detail me={me} detail="interests" icon="heart" value={interests.join(', ')} />
    </Card>
  );
}
