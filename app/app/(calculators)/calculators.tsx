export { CalculatorsScreen as default } from '@/features/gas/CalculatorsScreen';
