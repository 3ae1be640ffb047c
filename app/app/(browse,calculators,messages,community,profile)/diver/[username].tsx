export { DiverScreen as default } from '@/features/friends/diver/DiverScreen';
