import type { ReactElement } from 'react';

import { purchaseStrings } from '../../content/strings/purchaseStrings';

import { ActionCard } from './ActionCard';

export function BuyCard({ onPress }: { readonly onPress: () => void }): ReactElement {
  return (
    <ActionCard
      pictureName="sparkles"
      label={purchaseStrings.buyFullVersion}
      detail={purchaseStrings.fullVersionSummary}
      onPress={onPress}
    />
  );
}
