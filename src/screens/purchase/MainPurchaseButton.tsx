import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { AdultButton } from '../../components/adult/AdultButton';
import { adultStrings } from '../../content/strings/adultStrings';
import { purchaseStrings } from '../../content/strings/purchaseStrings';
import { useStores } from '../../stores/useStores';

export const MainPurchaseButton = observer(function MainPurchaseButton(): ReactElement {
  const { navigation, purchase, restore } = useStores();
  const { displayPrice, status } = purchase;

  const reloadPrice = (): Promise<void> => {
    restore.dismissResult();
    return purchase.loadProduct();
  };

  if (status === 'owned') {
    return <AdultButton label={purchaseStrings.startPlaying} onPress={navigation.goHome} />;
  }
  if (displayPrice === null) {
    return (
      <AdultButton
        label={status === 'loading' ? purchaseStrings.loading : adultStrings.tryAgain}
        isBusy={status === 'loading'}
        onPress={reloadPrice}
      />
    );
  }
  return (
    <AdultButton
      label={status === 'buying' ? purchaseStrings.buying : purchaseStrings.formatBuy(displayPrice)}
      variant={status === 'pending' ? 'secondary' : 'primary'}
      isBusy={status === 'buying'}
      isDisabled={restore.status === 'restoring'}
      onPress={purchase.buyFullUnlock}
    />
  );
});
