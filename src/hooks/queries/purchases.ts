import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { verifyPurchase } from '../../api/generated';
import { useAccount } from '../../auth/useSession';
import { defineQuery } from '../../data/resources';
import type { StoreReceipt } from '../../native/billing';
import { useNative } from '../../native/NativeCapabilities';
import { useIsOnline } from '../useIsOnline';
import { useAccountMutation } from './account';

type PurchaseStatus = 'unlocked' | 'cancelled' | 'pending' | 'notFound';

export function useProduct() {
  const { billing } = useNative();
  return useQuery({
    ...defineQuery({
      type: 'device',
      name: 'storeProduct',
      refresh: 'manual',
      request: async () => ({ data: await billing.getProduct() }),
    }),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: 0,
  });
}

function useRedeemReceipt() {
  const { billing } = useNative();
  return useAccountMutation(async (receipt: StoreReceipt) => {
    const response = await verifyPurchase({ body: receipt });
    // The account is unlocked either way, and `watchPurchases` reports the receipt again.
    await billing.acknowledge(receipt).catch(() => {});
    return response;
  }, 'all');
}

/** The caller shows errors: an axios error is from the server, any other from the store. */
export function usePurchase() {
  const { billing } = useNative();
  const { id: accountId } = useAccount();
  const { mutateAsync: redeemReceipt } = useRedeemReceipt();

  async function buyUnlock(): Promise<PurchaseStatus> {
    const result = await billing.buy(accountId);
    if (result.status !== 'purchased') {
      return result.status;
    }
    await redeemReceipt(result.receipt);
    return 'unlocked';
  }

  async function restoreUnlock(): Promise<PurchaseStatus> {
    const receipt = await billing.restore();
    if (!receipt) {
      return 'notFound';
    }
    await redeemReceipt(receipt);
    return 'unlocked';
  }

  return useMutation({
    mutationFn: (action: 'buy' | 'restore') =>
      action === 'buy' ? buyUnlock() : restoreUnlock(),
    meta: { handledErrors: 'all' },
  });
}

/** Redeems purchases that were approved later, or that the server never received. */
export function usePurchaseWatch(): void {
  const { billing } = useNative();
  const isOnline = useIsOnline();
  const { mutate: redeemReceipt } = useRedeemReceipt();

  useEffect(
    () => (isOnline ? billing.watchPurchases(redeemReceipt) : undefined),
    [billing, isOnline, redeemReceipt],
  );
}
