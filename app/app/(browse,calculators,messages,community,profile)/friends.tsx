export { AllFriendsScreen as default } from '@/features/friends/AllFriendsScreen';
