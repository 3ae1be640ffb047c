export { RockBottomScreen as default } from '@/features/gas/RockBottomScreen';
