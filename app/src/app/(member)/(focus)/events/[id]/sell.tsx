export { DoorSaleScreen as default } from '@/features/door/DoorSaleScreen';
