export { OrganizationDiscussionScreen as default } from '@/features/discussions/DiscussionScreen';
