import type { Activity } from '@dive/core/activities';
import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormScreen, Notice, SubmitNotice, type ButtonProps } from '@/components';
import { useConnection } from '@/stores/connection';
import { AboutCard, RegistrationCard, RequirementsCard } from './DetailCards';
import type { FormValues, Start } from './form-values';
import { PlaceCard } from './PlaceCard';
import { PublisherCard } from './PublisherCard';
import { TimeCard } from './TimeCard';
import { useActivityForm, type ActivityForm } from './use-activity-form';
import { usePlaceDetails } from './use-place-details';
import { CancelActivity, DeleteDraft } from './Withdraw';

function DraftButtons({ form }: { form: ActivityForm }): ReactNode {
  const { t } = useTranslation();
  const connected = useConnection((connection) => connection.connected);
  const sending = useWatch({ control: form.control, name: 'status' });
  const saveAs = (status: FormValues['status']): Omit<ButtonProps, 'label'> => ({
    className: 'grow basis-32',
    busy: form.busy && sending === status,
    disabled: !connected || form.busy,
    onPress() {
      form.setValue('status', status);
      form.submit();
    },
  });
  return (
    <>
      <SubmitNotice form={form} />
      <View className="flex-row flex-wrap gap-2">
        <Button variant="outline" label={t('editor.saveDraft')} {...saveAs('draft')} />
        <Button label={t('editor.publish')} {...saveAs('published')} />
      </View>
    </>
  );
}

/** The form for a saved activity, or for a new one, which may start with a site or an organization. */
export function Editor({ saved, ...start }: { saved?: Activity } & Start): ReactNode {
  const { t } = useTranslation();
  const form = useActivityForm(saved, start);
  usePlaceDetails(form, saved ? { lat: saved.lat, lon: saved.lon } : null);
  const isWithdrawn = useRef(false);

  const isPublished = saved?.status === 'published';
  const Withdraw = isPublished ? CancelActivity : DeleteDraft;
  const hasDivers = saved && saved.confirmedCount + saved.pendingCount + saved.waitlistCount > 0;
  return (
    <FormScreen
      title={t(saved ? 'editor.edit' : 'editor.new')}
      form={{ ...form, isSaved: () => form.isSaved() || isWithdrawn.current }}
      submitLabel={t('editor.saveChanges')}
      footer={isPublished ? undefined : <DraftButtons form={form} />}
    >
      {hasDivers && <Notice message={t('editor.participantsTold')} />}
      <AboutCard control={form.control} />
      <PublisherCard form={form} />
      <PlaceCard form={form} />
      <TimeCard form={form} />
      <RegistrationCard control={form.control} />
      <RequirementsCard control={form.control} />
      {saved && <Withdraw activity={saved} onWithdrawn={() => (isWithdrawn.current = true)} />}
    </FormScreen>
  );
}
