export { WasteTargetScreen as default } from '@/features/settings/shop/WasteTargetScreen';
