export { NoteScreen as default } from '@/features/lists/editors';
