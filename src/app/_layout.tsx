export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';
export { RootLayout as default } from '@/components/navigation/root-layout';

// A link that opens another route directly still has Home to go back to.
export const unstable_settings = { anchor: '(tabs)' };
