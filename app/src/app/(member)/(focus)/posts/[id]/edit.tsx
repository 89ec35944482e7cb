export { EditPost as default } from '@/features/posts/PostEditor';
