export { PageListScreen as default } from '@/features/editor/page-list-screen';
