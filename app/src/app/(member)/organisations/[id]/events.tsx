export { ManageEventsScreen as default } from '@/features/events/ManageEventsScreen';
