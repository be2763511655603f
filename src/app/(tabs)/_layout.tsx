export { AppTabs as default } from '@/root/app-tabs';
