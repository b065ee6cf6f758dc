export { SweetCatalogScreen as default } from '@/features/sweets/SweetCatalogScreen';
