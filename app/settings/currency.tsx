export { CurrencyScreen as default } from '@/features/settings/shop/CurrencyScreen';
