export { MyActivitiesScreen as default } from '@/features/registrations/MyActivitiesScreen';
