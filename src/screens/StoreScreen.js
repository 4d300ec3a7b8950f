import { useEffect, useState } from 'react';
import { PRODUCTS } from '../../supabase/functions/_shared/catalog.js';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { Offers } from '../components/store/Offers';
import { PricesError } from '../components/store/PricesError';
import { PurchaseBar } from '../components/store/PurchaseBar';
import { StandingCard } from '../components/store/StandingCard';
import { StoreFrame } from '../components/store/StoreFrame';
import { StoreLinks } from '../components/store/StoreLinks';
import { usePrices } from '../components/store/usePrices';
import { Notice } from '../components/ui/Notice';
import { useAction } from '../components/ui/useAction';
import { useAccount } from '../stores/account';
import { useLink } from '../stores/connection';
import { buy, manageSubscription, restorePurchases } from '../stores/purchases';
import { setPurchaseNews, usePurchaseNews } from '../stores/verification';
import { describePurchaseNews } from '../utils/describePurchaseNews';
import { offersOfKind, offersOnSale, paymentTerms, purchaseLabel } from '../utils/offers';
import { spendBlocker } from '../utils/spendBlocker';

export function StoreScreen() {
  const { account } = useAccount();
  const { news } = usePurchaseNews();
  const link = useLink();
  const { prices, error: pricesError, reload } = usePrices();
  const [wantedId, setWantedId] = useState(offersOfKind('pack')[0]);
  useEffect(() => () => setPurchaseNews(null), []);

  const onSale = offersOnSale(prices);
  const productId = onSale.includes(wantedId) ? wantedId : onSale[0];
  const isCurrentPlan = account !== null && PRODUCTS[productId].plan === account.entitlement;
  const purchase = useAction(() => (isCurrentPlan ? manageSubscription() : buy(productId)));
  const restore = useAction(restorePurchases);
  const isClosed = link !== 'ready' || !prices;
  const error = purchase.error ?? restore.error;

  const buttonFor = (action, other) => ({
    busy: action.isBusy,
    disabled: isClosed || other.isBusy,
    onPress() {
      setPurchaseNews(null);
      other.clearError();
      action.run();
    },
  });

  const footer = (
    <>
      {news && <Notice {...describePurchaseNews(news)} />}
      {error && <Notice tone="danger" message={error.message} />}
      <PurchaseBar
        note={link === 'ready' ? paymentTerms(productId, prices) : spendBlocker({ link }).reason}
        label={isCurrentPlan ? 'Manage your plan' : purchaseLabel(productId, prices)}
        {...buttonFor(purchase, restore)}
      />
    </>
  );

  return (
    <StoreFrame footer={!pricesError && footer}>
      <ConnectionBanner />
      {account && <StandingCard account={account} />}
      {pricesError ? (
        <PricesError error={pricesError} onRetry={reload} />
      ) : (
        <Offers prices={prices} chosenId={productId} disabled={isClosed} onChoose={setWantedId} />
      )}
      <StoreLinks restore={buttonFor(restore, purchase)} />
    </StoreFrame>
  );
}
