export { SegmentsScreen as default } from '@/features/summary/segments-screen';
