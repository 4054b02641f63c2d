import { observer } from 'mobx-react-lite';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AdultCard } from '../../components/adult/AdultCard';
import { BuyCard } from '../../components/adult/BuyCard';
import { ListRow } from '../../components/adult/ListRow';
import { spacing } from '../../components/theme';
import { aboutStrings } from '../../content/strings/aboutStrings';
import { purchaseStrings } from '../../content/strings/purchaseStrings';
import { useStores } from '../../stores/useStores';

export const ParentsMenu = observer(function ParentsMenu(): ReactElement {
  const { entitlement, navigation, restore } = useStores();
  const isRestoring = restore.status === 'restoring';
  return (
    <>
      {!entitlement.isOwned && <BuyCard onPress={() => navigation.openGatedScreen('Purchase')} />}
      <AdultCard style={styles.menu}>
        <ListRow
          icon={ArrowCounterClockwiseIcon}
          iconWeight="bold"
          label={isRestoring ? purchaseStrings.restoring : purchaseStrings.restore}
          isBusy={isRestoring}
          onPress={restore.restorePurchase}
        />
        <ListRow
          icon={ShieldCheckIcon}
          label={aboutStrings.title}
          onPress={() => navigation.openAdultScreen({ name: 'About' })}
        />
      </AdultCard>
    </>
  );
});

const styles = StyleSheet.create({
  menu: { paddingVertical: spacing.sm },
});
