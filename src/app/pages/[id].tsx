export { PageEditorScreen as default } from '@/features/editor/page-editor-screen';
