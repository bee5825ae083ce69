export { CrashScreen as ErrorBoundary } from '../features/shell/fallback-screens';
export { RootLayout as default } from '../features/shell/root-layout';
