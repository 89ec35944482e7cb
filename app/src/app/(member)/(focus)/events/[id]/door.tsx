export { DoorScreen as default } from '@/features/door/DoorScreen';
