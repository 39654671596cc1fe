export { StorefrontScreen as default } from '@/features/storefront/screens/StorefrontScreen';
