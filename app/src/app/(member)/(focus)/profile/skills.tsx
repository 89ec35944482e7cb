export { SkillsEditor as default } from '@/features/profiles/editors/SkillsEditor';
