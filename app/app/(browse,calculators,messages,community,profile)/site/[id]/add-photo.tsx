export { PhotoScreen as default } from '@/features/sites/PhotoScreen';
