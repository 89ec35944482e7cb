export { LinksEditor as default } from '@/features/profiles/editors/LinksEditor';
