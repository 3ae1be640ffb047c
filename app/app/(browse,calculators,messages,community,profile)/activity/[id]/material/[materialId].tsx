export { MaterialScreen as default } from '@/features/manage/MaterialScreen';
