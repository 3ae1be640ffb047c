import { accountRoutes } from '@dive/core/accounts';
import { activityPath, isActive, type Activity, type Registration } from '@dive/core/activities';
import { DOCUMENT_KINDS, type DocumentKind } from '@dive/core/profile';
import {
  newRegistration,
  registrationRoutes,
  type NewRegistration,
} from '@dive/core/registrations';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { call } from '@/lib/api';
import { useWriteForm, type WriteForm } from '@/lib/use-write-form';
import { showToast } from '@/stores/toast';
import { SEAT_READS, showOwnRegistration } from './queries';

interface RegisterValues {
  note?: string;
  showGoing?: boolean;
  /** The id of the file attached for each kind. */
  files: Record<DocumentKind, string | null>;
}

export type RegisterFormState = WriteForm<RegisterValues, NewRegistration>;

function schemaFor(
  kinds: DocumentKind[],
  missing: string,
): z.ZodType<NewRegistration, RegisterValues> {
  return newRegistration
    .omit({ documents: true })
    .extend({ files: z.record(z.enum(DOCUMENT_KINDS), z.string().nullable()) })
    .superRefine(({ files }, context) => {
      for (const kind of kinds.filter((one) => !files[one])) {
        context.addIssue({ code: 'custom', path: ['files', kind], message: missing });
      }
    })
    .transform(({ files, ...rest }) => ({
      ...rest,
      documents: kinds.map((kind) => ({ kind, fileId: files[kind] ?? '' })),
    }));
}

function filesOf(amended: Registration | undefined): RegisterValues['files'] {
  const attached = DOCUMENT_KINDS.map((kind) => [
    kind,
    amended?.documents.find((one) => one.kind === kind)?.fileId ?? null,
  ]);
  return Object.fromEntries(attached) as RegisterValues['files'];
}

export function useRegisterForm(
  activity: Activity,
  showedGoing: boolean,
): { form: RegisterFormState; isAmending: boolean } {
  const { t } = useTranslation();
  const { id, registration, requiredDocKinds } = activity;
  const [amended] = useState(
    registration && isActive(registration.status) ? registration : undefined,
  );

  const form = useWriteForm({
    schema: schemaFor(requiredDocKinds, t('registrations.form.attachThis')),
    defaultValues: {
      note: amended?.note ?? '',
      showGoing: amended?.showGoing ?? showedGoing,
      files: filesOf(amended),
    },
    write(body, signal) {
      if (!amended) return call(registrationRoutes.register, { params: { id }, body }, { signal });
      const documents = body.documents.filter(
        ({ kind, fileId }) => fileId !== filesOf(amended)[kind],
      );
      const changes = { params: { id: amended.id }, body: { ...body, documents } };
      return call(registrationRoutes.update, changes, { signal });
    },
    refreshes: [...SEAT_READS, accountRoutes.me],
    onDone(saved) {
      showOwnRegistration(saved);
      if (amended) showToast(t('registrations.form.saved'));
      router.dismissTo(activityPath(id));
    },
  });
  return { form, isAmending: amended !== undefined };
}
