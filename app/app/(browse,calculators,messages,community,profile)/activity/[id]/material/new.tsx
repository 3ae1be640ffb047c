export { NewMaterialScreen as default } from '@/features/manage/NewMaterialScreen';
