export { PrivateNoteScreen as default } from '@/features/applications/PrivateNote';
