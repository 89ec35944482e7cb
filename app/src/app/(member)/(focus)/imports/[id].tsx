export { PreviewScreen as default } from '@/features/imports/PreviewScreen';
