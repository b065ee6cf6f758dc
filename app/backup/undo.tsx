export { UndoImportScreen as default } from '@/features/backup/UndoImportScreen';
