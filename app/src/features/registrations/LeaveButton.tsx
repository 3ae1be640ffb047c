import type { Registration } from '@dive/core/activities';
import { registrationRoutes } from '@dive/core/registrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { call, useAction } from '@/lib/api';
import { confirm } from '@/stores/confirmation';
import { useConnection } from '@/stores/connection';
import { showToast } from '@/stores/toast';
import { SEAT_READS, showOwnRegistration } from './queries';

/** Cancels the viewer's registration, after asking. It waits until that has loaded. */
export function LeaveButton({ registration }: { registration?: Registration | null }): ReactNode {
  const { t } = useTranslation();
  const leave = useAction({
    write: (id: string) =>
      call(registrationRoutes.update, { params: { id }, body: { status: 'cancelled' } }),
    refreshes: SEAT_READS,
    onDone(cancelled) {
      showOwnRegistration(cancelled);
      showToast(t('registrations.leave.done'));
    },
  });

  async function ask({ id, status }: Registration): Promise<void> {
    if (!useConnection.getState().connected) return showToast(t('common.offline.write'));
    const isSure = await confirm({
      title: t('registrations.leave.title'),
      message: t(
        status === 'waitlisted' ? 'registrations.leave.waitlist' : 'registrations.leave.seat',
      ),
      confirmLabel: t('registrations.leave.confirm'),
      cancelLabel: t('registrations.leave.keep'),
    });
    if (isSure) leave.run(id);
  }

  return (
    <Button
      variant="outline"
      label={t(
        `registrations.bar.${registration?.status === 'waitlisted' ? 'leaveWaitlist' : 'leave'}`,
      )}
      busy={leave.busy}
      disabled={!registration}
      onPress={() => registration && ask(registration)}
    />
  );
}
