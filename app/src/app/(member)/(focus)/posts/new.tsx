export { NewPost as default } from '@/features/posts/PostEditor';
