import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { AdultScreen } from '../../components/adult/AdultScreen';
import { AdultScrollView } from '../../components/adult/AdultScrollView';
import { CheckList } from '../../components/adult/CheckList';
import { Headline } from '../../components/adult/Headline';
import { MascotScene } from '../../components/adult/MascotScene';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { purchaseStrings } from '../../content/strings/purchaseStrings';
import { useStores } from '../../stores/useStores';

import { PurchaseActions } from './PurchaseActions';

const PICTURED_CATEGORY_IDS = ['animals', 'colors', 'numbers', 'school', 'hospital'];

export const PurchaseScreen = observer(function PurchaseScreen(): ReactElement {
  const { catalog, entitlement, microphone, navigation } = useStores();
  const { isOwned } = entitlement;
  return (
    <AdultScreen backIcon="close" onBack={navigation.goBack}>
      <AdultScrollView isCentered>
        <MascotScene
          pose={isOwned ? 'cheering' : 'encouraging'}
          collections={PICTURED_CATEGORY_IDS.map((id) => catalog.getCollection(id).content)}
        />
        <Headline
          variant="display"
          title={isOwned ? purchaseStrings.ownedTitle : purchaseStrings.title}
          message={isOwned ? purchaseStrings.ownedDescription : purchaseStrings.description}
        />
        <CheckList items={purchaseStrings.benefits} />
        {!isOwned && microphone.availability !== 'available' && (
          <NoticeBanner tone="warning" {...purchaseStrings.speechNotes[microphone.availability]} />
        )}
        <PurchaseActions />
      </AdultScrollView>
    </AdultScreen>
  );
});
