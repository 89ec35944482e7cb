export { MyTicketsScreen as default } from '@/features/tickets/MyTicketsScreen';
