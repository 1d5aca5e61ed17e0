export { RootLayout as default } from '../src/application/root-layout';
export { CrashScreen as ErrorBoundary } from '../src/features/crash/crash-screen';
