export { EquipmentScreen as default } from '@/features/profile/forms/EquipmentScreen';
