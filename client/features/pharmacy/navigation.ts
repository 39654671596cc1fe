import { router } from 'expo-router';

export const LOW_STOCK_HREF = '/pharmacy?filter=low';
export const EXPIRY_HREF = '/pharmacy?tab=expiry';

export function openItem(itemId: string): void {
  router.navigate(`/pharmacy/items/${itemId}`);
}
