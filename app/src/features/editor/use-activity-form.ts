import { activityPath, activityRoutes, type Activity } from '@dive/core/activities';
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
  type Start,
} from './form-values';

export type ActivityForm = WriteForm<FormValues, ActivityInput>;

export function noteSaved(activity: Activity, message: string): void {
  queryClient.setQueryData(routeKey(activityRoutes.get, { params: { id: activity.id } }), activity);
  // Lists, maps, sites and profiles all show activities.
  void queryClient.invalidateQueries();
  showToast(message);
}

/** Leaves the editor for the activity's own screen, which may already lie beneath it. */
export function showSaved(activity: Activity, message: string, isNew = false): void {
  noteSaved(activity, message);
  if (isNew) router.replace(activityPath(activity.id));
  else router.dismissTo(activityPath(activity.id));
}

export function useActivityForm(saved: Activity | undefined, start: Start): ActivityForm {
  return useWriteForm<FormValues, ActivityInput, Activity>({
    schema: activityForm(saved),
    defaultValues: saved ? valuesOf(saved) : blankValues(start),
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
      const outcome = activity.status === 'draft' ? 'draftSaved' : published;
      showSaved(activity, i18n.t(`editor.${outcome}`), !saved);
    },
  });
}
