import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DeleteButton, FormScreen } from '@/components';
import { call, useAction } from '@/lib/api';
import { goBack } from '@/lib/navigation';
import type { Submission } from '@/lib/use-write-form';
import { profileChanged, type ItemRoutes } from '../queries';

/** Goes back to whatever opened the form, such as an activity's checklist, and reloads it. */
export function closeForm(): void {
  profileChanged();
  goBack();
}

interface ItemFormScreenProps {
  of: 'certifications' | 'documents' | 'equipment';
  routes: ItemRoutes;
  form: Submission;
  /** The item as it is stored. A new one has none, and cannot be deleted. */
  stored?: { id: string; name: string };
  children: ReactNode;
}

export function ItemFormScreen({
  of,
  routes,
  form,
  stored,
  children,
}: ItemFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const isDeleted = useRef(false);
  const removal = useAction({
    write: (id: string) => call(routes.remove, { params: { id } }),
    onDone() {
      isDeleted.current = true;
      closeForm();
    },
  });

  return (
    <FormScreen
      title={t(`profile.${of}.${stored ? 'one' : 'add'}`)}
      form={{ ...form, isSaved: () => isDeleted.current || form.isSaved() }}
    >
      <Card>{children}</Card>
      {stored && (
        <DeleteButton
          label={t('common.delete')}
          title={t('profile.deleteTitle', { name: stored.name })}
          message={t(
            of === 'documents' ? 'profile.documents.deleteMessage' : 'profile.deleteMessage',
          )}
          busy={removal.busy}
          onConfirmed={() => removal.run(stored.id)}
        />
      )}
    </FormScreen>
  );
}
