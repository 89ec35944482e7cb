export { SavedSearchScreen as default } from '@/features/saved/SavedSearchScreen';
