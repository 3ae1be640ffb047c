export { GasCheckScreen as default } from '@/features/gas/GasCheckScreen';
