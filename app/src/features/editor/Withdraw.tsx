import { activityChanges, activityRoutes, type Activity } from '@dive/core/activities';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button, DeleteButton, Sheet, SubmitButton, Text, TextField } from '@/components';
import { call, queryClient, useAction } from '@/lib/api';
import { useWriteForm } from '@/lib/use-write-form';
import { showToast } from '@/stores/toast';
import { showSaved } from './use-activity-form';

interface Props {
  activity: Activity;
  /** Called once it is cancelled or deleted, before the editor is left. */
  onWithdrawn(): void;
}

const cancellation = z.object({ cancelReason: activityChanges.shape.cancelReason.unwrap().min(1) });

export function CancelActivity({ activity, onWithdrawn }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useWriteForm({
    schema: cancellation,
    defaultValues: { cancelReason: '' },
    write: (reason, signal) =>
      call(
        activityRoutes.update,
        { params: { id: activity.id }, body: { ...reason, status: 'cancelled' } },
        { signal },
      ),
    onDone(cancelled) {
      setOpen(false);
      onWithdrawn();
      showSaved(cancelled, t('editor.cancel.done'));
    },
  });
  const label = t('editor.cancel.action');
  return (
    <>
      <Button variant="danger" icon="slash" label={label} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('editor.cancel.title')}>
        <Text>{t('editor.cancel.message')}</Text>
        <TextField
          control={form.control}
          name="cancelReason"
          label={t('editor.cancel.reason')}
          multiline
        />
        <SubmitButton form={form} variant="danger" label={label} />
      </Sheet>
    </>
  );
}

export function DeleteDraft({ activity, onWithdrawn }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useAction({
    write: () => call(activityRoutes.deleteDraft, { params: { id: activity.id } }),
    onDone() {
      onWithdrawn();
      showToast(t('editor.delete.done'));
      // The draft's own page, and perhaps Manage, lie beneath this screen.
      const stack = navigation.getState()?.routes ?? [];
      const itsScreens = stack.filter(
        ({ params }) => params && 'id' in params && params.id === activity.id,
      );
      if (router.canDismiss()) router.dismiss(itsScreens.length);
      else router.replace('/');
      void queryClient.invalidateQueries();
    },
  });
  return (
    <DeleteButton
      label={t('editor.delete.action')}
      title={t('editor.delete.title')}
      message={t('editor.delete.message')}
      busy={remove.busy}
      onConfirmed={remove.run}
    />
  );
}
