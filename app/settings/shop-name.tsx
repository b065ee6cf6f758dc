export { ShopNameScreen as default } from '@/features/settings/shop/ShopNameScreen';
