export { AppStack as default, ScreenFailure as ErrorBoundary } from '@/root/app-stack';
