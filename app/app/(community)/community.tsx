export { CommunityScreen as default } from '@/features/friends/CommunityScreen';
