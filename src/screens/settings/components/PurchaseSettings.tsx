export function PurchaseSettings() {
  return null;
}
