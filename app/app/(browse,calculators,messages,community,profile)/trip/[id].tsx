export { TripScreen as default } from '@/features/partners/TripScreen';
