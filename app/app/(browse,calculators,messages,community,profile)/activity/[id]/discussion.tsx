export { ActivityDiscussionScreen as default } from '@/features/discussions/DiscussionScreen';
