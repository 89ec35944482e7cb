import { BrokenScreen } from '@/features/shell/Breakdown';

export { BrokenApp as ErrorBoundary } from '@/features/shell/Breakdown';
export { RootLayout as default } from '@/features/shell/RootLayout';

export const unstable_settings = { screenErrorBoundary: BrokenScreen };
