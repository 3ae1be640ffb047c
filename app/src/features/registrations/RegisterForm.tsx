import type { Activity } from '@dive/core/activities';
import { cardName } from '@dive/core/profile';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  Notice,
  Row,
  SectionLabel,
  SubmitButton,
  Switch,
  TextField,
  type Tone,
} from '@/components';
import { ChecklistLine } from '@/features/activities/detail/Checklist';
import { wordDates } from '@/features/activities/detail/dates';
import { TYPE_ICONS } from '@/features/activities/look';
import { joinFacts } from '@/lib/join-facts';
import { RequiredDocument } from './RequiredDocument';
import { useRegisterForm } from './use-register-form';
import { requirementName } from './wording';

/** What sending the form will lead to. */
function outlook(t: TFunction, activity: Activity): { tone: Tone; message: string } {
  const { standing, freeSpots, waitlistCount, regMode } = activity;
  if (standing?.unmet.includes('level')) {
    return {
      tone: 'red',
      message: t('registrations.form.blocked', { level: requirementName(t, 'level', activity) }),
    };
  }
  if (freeSpots === 0)
    return {
      tone: 'amber',
      message: t('registrations.form.willQueue', { position: waitlistCount + 1 }),
    };
  if (standing?.unmet.includes('dives'))
    return { tone: 'amber', message: t('registrations.form.willWaitDives') };
  return regMode === 'approval'
    ? { tone: 'accent', message: t('registrations.form.willWait') }
    : { tone: 'good', message: t('registrations.form.willConfirm') };
}

export function RegisterForm({
  activity,
  showedGoing,
}: {
  activity: Activity;
  showedGoing: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { form, isAmending } = useRegisterForm(activity, showedGoing);
  const { value: showsGoing, onChange: setShowsGoing } = useController({
    control: form.control,
    name: 'showGoing',
  }).field;
  const { standing, qualifications, requiredDocKinds, freeSpots } = activity;
  const gaps = isAmending
    ? []
    : (standing?.unmet ?? []).filter((gap) => gap === 'level' || gap === 'dives');
  const card = qualifications?.card;
  const send = t(freeSpots > 0 ? 'registrations.form.send' : 'registrations.bar.joinWaitlist');

  return (
    <FormScreen
      form={form}
      title={t(isAmending ? 'registrations.mine.title' : 'registrations.form.title')}
      footer={
        <SubmitButton
          form={form}
          label={isAmending ? t('common.save') : send}
          disabled={gaps.includes('level')}
        />
      }
    >
      <Card>
        <Row
          icon={TYPE_ICONS[activity.type]}
          title={activity.title}
          caption={joinFacts(wordDates(activity), activity.placeName)}
        />
        {!isAmending && <Notice {...outlook(t, activity)} />}
        {gaps.map((gap) => (
          <ChecklistLine key={gap} activity={activity} requirement={gap} />
        ))}
        <Row
          icon="eye"
          title={t('registrations.form.sharedTitle')}
          caption={
            card
              ? t('registrations.form.sharedCard', { card: cardName(card) })
              : t('registrations.form.shared')
          }
        />
      </Card>
      {requiredDocKinds.length > 0 && (
        <SectionLabel>{t('registrations.form.documents')}</SectionLabel>
      )}
      {requiredDocKinds.map((kind) => (
        <RequiredDocument key={kind} activity={activity} kind={kind} form={form} />
      ))}
      <Card>
        <TextField
          control={form.control}
          name="note"
          multiline
          label={t('registrations.form.note')}
          hint={t('registrations.form.noteHint')}
        />
        <Row
          icon="users"
          title={t('registrations.form.showGoing')}
          caption={t('registrations.form.showGoingCaption')}
          trailing={
            <Switch
              label={t('registrations.form.showGoing')}
              value={showsGoing ?? false}
              onChange={setShowsGoing}
            />
          }
        />
      </Card>
    </FormScreen>
  );
}
