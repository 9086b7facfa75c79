import { useReceiptSync } from '@/hooks/billing/useReceiptSync';

export function ReceiptSync() {
  useReceiptSync();
  return null;
}
