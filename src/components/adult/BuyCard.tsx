import type { ReactElement } from 'react';

import { ActionCard } from './ActionCard';
import { purchaseStrings } from '../../content/strings/purchaseStrings';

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
