import { activityPath, activityRoutes, type Activity } from '@dive/core/activities';
import type { Site } from '@dive/core/sites';
import { router } from 'expo-router';
import { call, queryClient, routeKey } from '@/lib/api';
import { i18n } from '@/lib/i18n';
import { useWriteForm, type WriteForm } from '@/lib/use-write-form';
import { showToast } from '@/stores/toast';
import {
  activityForm,
  blankValues,
  changesTo,
  valuesOf,
  type ActivityInput,
  type FormValues,
} from './form-values';

export type ActivityForm = WriteForm<FormValues, ActivityInput>;

/** Lists, maps, sites and profiles all show activities, so every reply is out of date. */
export function showSaved(activity: Activity, message: string): void {
  queryClient.setQueryData(routeKey(activityRoutes.get, { params: { id: activity.id } }), activity);
  void queryClient.invalidateQueries();
  showToast(message);
}

export function leaveEditor({ id }: Activity): void {
  if (router.canGoBack()) router.back();
  else router.replace(activityPath(id));
}

export function useActivityForm(saved?: Activity, site?: Site): ActivityForm {
  return useWriteForm<FormValues, ActivityInput, Activity>({
    schema: activityForm(saved),
    defaultValues: saved ? valuesOf(saved) : blankValues(site),
    write: (input, signal) =>
      saved
        ? call(
            activityRoutes.update,
            { params: { id: saved.id }, body: changesTo(saved, input) },
            { signal },
          )
        : call(activityRoutes.create, { body: input }, { signal }),
    onDone(activity) {
      const published = saved?.status === 'published' ? 'changesSaved' : 'published';
      showSaved(
        activity,
        i18n.t(`editor.${activity.status === 'draft' ? 'draftSaved' : published}`),
      );
      if (saved) leaveEditor(activity);
      else router.replace(activityPath(activity.id));
    },
  });
}
