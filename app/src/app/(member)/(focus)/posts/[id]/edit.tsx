export { EditPostScreen as default } from '@/features/posts/PostEditor';
