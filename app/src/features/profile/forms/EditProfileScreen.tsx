import type { User } from '@dive/core/accounts';
import { fileIdIn } from '@dive/core/files';
import {
  INTERESTS,
  profileFields,
  profileRoutes,
  SPOKEN_LANGUAGE_NAMES,
  SPOKEN_LANGUAGES,
  type Interest,
  type SpokenLanguage,
} from '@dive/core/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  Card,
  ChoiceField,
  FormScreen,
  Notice,
  NumberField,
  PickerField,
  TextField,
} from '@/components';
import { useMe } from '@/features/accounts/session';
import { UploadField } from '@/features/files/UploadField';
import { PlaceField } from '@/features/places/PlaceField';
import { call } from '@/lib/api';
import { changedValues } from '@/lib/changed-values';
import { useWriteForm } from '@/lib/use-write-form';
import { closeForm } from './ItemFormScreen';
import { NotLoaded } from './Loaded';

const schema = profileFields
  .pick({
    displayName: true,
    bio: true,
    avatarFileId: true,
    loggedDives: true,
    lastDiveOn: true,
    languages: true,
    interests: true,
  })
  .extend({ home: z.object({ name: z.string(), lat: z.number(), lon: z.number() }).nullable() });

const LANGUAGE_OPTIONS = SPOKEN_LANGUAGES.map((value) => ({
  value,
  label: SPOKEN_LANGUAGE_NAMES[value],
}));

function valuesOf(me: User): z.input<typeof schema> {
  const { homeName: name, homeLat: lat, homeLon: lon } = me;
  return {
    displayName: me.displayName,
    bio: me.bio,
    avatarFileId: fileIdIn(me.avatarUrl),
    loggedDives: me.loggedDives,
    lastDiveOn: me.lastDiveOn,
    languages: me.languages as SpokenLanguage[],
    interests: me.interests as Interest[],
    home: name === null || lat === null || lon === null ? null : { name, lat, lon },
  };
}

function EditProfileForm({ me }: { me: User }): ReactNode {
  const { t } = useTranslation();
  const form = useWriteForm({
    schema,
    defaultValues: valuesOf(me),
    write(values, signal): Promise<User> {
      const { home, ...change } = changedValues(values, form.formState.defaultValues);
      const moved = home !== undefined && {
        homeName: home && home.name,
        homeLat: home && home.lat,
        homeLon: home && home.lon,
      };
      return call(profileRoutes.update, { body: { ...change, ...moved } }, { signal });
    },
    onDone: closeForm,
  });
  const { control } = form;
  const interests = INTERESTS.map((value) => ({ value, label: t(`profile.interests.${value}`) }));
  return (
    <FormScreen title={t('profile.edit')} form={form}>
      <Notice icon="eye" message={t('profile.details.alwaysPublic')} />
      <Card>
        <UploadField
          control={control}
          name="avatarFileId"
          photoOnly
          label={t('profile.details.avatar')}
        />
        <TextField control={control} name="displayName" label={t('accounts.displayName')} />
        <TextField control={control} name="bio" multiline label={t('profile.details.bio')} />
      </Card>
      <Card title={t('profile.details.title')}>
        <NumberField
          control={control}
          name="loggedDives"
          inputMode="numeric"
          label={t('profile.details.loggedDives')}
        />
        <PickerField
          control={control}
          name="lastDiveOn"
          mode="date"
          optional
          label={t('profile.details.lastDive')}
        />
        <PlaceField
          control={control}
          name="home"
          optional
          label={t('profile.details.home')}
          hint={t('profile.details.homeHint')}
        />
        <ChoiceField
          control={control}
          name="interests"
          multiple
          label={t('profile.details.interests')}
          options={interests}
        />
        <ChoiceField
          control={control}
          name="languages"
          multiple
          label={t('profile.details.languages')}
          options={LANGUAGE_OPTIONS}
        />
      </Card>
    </FormScreen>
  );
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMe();
  const me = query.data;
  return me ? (
    <EditProfileForm key={me.id} me={me} />
  ) : (
    <NotLoaded title={t('profile.edit')} query={query} />
  );
}
