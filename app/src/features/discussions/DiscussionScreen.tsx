import { activityRoutes } from '@dive/core/activities';
import { discussionRoutes, newPost, type Post, type TargetType } from '@dive/core/discussions';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FormScreen,
  PagedList,
  QueryFallback,
  Screen,
  SignedInOnly,
} from '@/components';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { call, hasStatus, pagedKey, useAction, usePagedQuery } from '@/lib/api';
import { useWriteForm } from '@/lib/use-write-form';
import { confirm } from '@/stores/confirmation';
import { useUserId } from '@/stores/session';
import { Composer } from './Composer';
import { PostCard, type PostAction } from './PostCard';
import { showAdded, showDeleted } from './shown-posts';
import { useReveal } from './use-reveal';

const PAGE_SIZE = 40;
const ROUTES = {
  activity: { list: discussionRoutes.listInActivity, post: discussionRoutes.postInActivity },
  org: { list: discussionRoutes.listInOrganization, post: discussionRoutes.postInOrganization },
};

function Discussion({ targetType }: { targetType: TargetType }): ReactNode {
  const { t } = useTranslation();
  const address = useLocalSearchParams<{ id: string; post?: string }>();
  const params = { id: address.id };
  const threadOf = address.post || undefined;
  const routes = ROUTES[targetType];
  const refreshes = [routes.list, activityRoutes.organizer];
  const input = { params, query: { threadOf, limit: PAGE_SIZE } };
  const key = pagedKey(routes.list, input);
  const paged = usePagedQuery(routes.list, input, { staleTime: 0 });
  const [written, setWritten] = useState<string>();
  const markedId = written ?? threadOf;
  const list = useReveal(paged, markedId);
  const showAll = (): void => router.setParams({ post: '' });
  const [parent, setParent] = useState<Post | null>(null);
  const [report, setReport] = useState({ targetId: '', open: false });

  const form = useWriteForm({
    schema: newPost,
    defaultValues: { body: '' },
    write: ({ body }, signal) =>
      call(routes.post, { params, body: { body, parentId: parent?.id } }, { signal }),
    refreshes,
    onDone(post): void {
      const { id, parentId, body } = post;
      // What was typed while the post was on its way stays in the box.
      const typed = form.getValues('body').trimStart();
      const unsent = typed.startsWith(body) ? typed.slice(body.length).trimStart() : typed;
      form.reset();
      if (unsent) form.setValue('body', unsent, { shouldDirty: true });
      setParent(null);
      setWritten(id);
      if (threadOf && !parentId) showAll();
      else showAdded(key, post);
    },
  });
  const remove = useAction({
    write: (id: string) => call(discussionRoutes.remove, { params: { id } }),
    refreshes,
    onDone: (_, id) => showDeleted(key, id),
  });

  async function act(action: PostAction, post: Post): Promise<void> {
    if (action === 'report') return setReport({ targetId: post.id, open: true });
    if (action === 'reply') {
      setParent(post);
      return form.setFocus('body');
    }
    const question = {
      title: t('discussions.askDelete'),
      message: t('discussions.askDeleteMessage'),
      confirmLabel: t('common.delete'),
    };
    if (await confirm(question)) remove.run(post.id);
  }

  const title = t('discussions.title');
  const { query } = paged;
  if (!useUserId() || hasStatus(query.error, 403) || hasStatus(query.error, 404)) {
    return (
      <Screen title={title}>
        <SignedInOnly icon="message-square" title={title} message={t('discussions.signIn')}>
          <QueryFallback query={query} />
        </SignedInOnly>
      </Screen>
    );
  }
  return (
    <FormScreen
      scroll={false}
      title={title}
      // The form is used again after each post, so an earlier save says nothing of what it holds.
      form={{ ...form, isSaved: () => false }}
      footer={<Composer form={form} parent={parent} onStopReplying={() => setParent(null)} />}
    >
      {threadOf && <Button variant="link" label={t('discussions.showAll')} onPress={showAll} />}
      <PagedList
        {...list}
        paged={paged}
        render={(post) => <PostCard post={post} marked={post.id === markedId} onAction={act} />}
        empty={
          <EmptyState
            icon="message-square"
            title={t(threadOf ? 'discussions.deleted' : 'discussions.empty')}
            message={t(threadOf ? 'discussions.othersStay' : `discussions.audience.${targetType}`)}
          />
        }
      />
      <ReportSheet
        key={report.targetId}
        {...report}
        targetType="post"
        onClose={() => setReport({ ...report, open: false })}
      />
    </FormScreen>
  );
}

export const ActivityDiscussionScreen = (): ReactNode => <Discussion targetType="activity" />;
export const OrganizationDiscussionScreen = (): ReactNode => <Discussion targetType="org" />;
