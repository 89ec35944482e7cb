export { SourcePostsScreen as default } from '@/features/posts/SourcePosts';
