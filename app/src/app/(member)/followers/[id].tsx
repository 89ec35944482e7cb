export { FollowersScreen as default } from '@/features/follows/FollowLists';
