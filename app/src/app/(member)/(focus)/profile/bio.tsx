export { BioEditor as default } from '@/features/profiles/editors/BioEditor';
