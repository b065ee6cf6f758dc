export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

/** Puts the tabs under a sheet that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };
