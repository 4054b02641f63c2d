import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultScreen } from '../../components/adult/AdultScreen';
import { AdultScrollView } from '../../components/adult/AdultScrollView';
import { AdultText } from '../../components/adult/AdultText';
import { CheckList } from '../../components/adult/CheckList';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { colors, spacing } from '../../components/theme';
import { purchaseStrings } from '../../content/strings/purchaseStrings';
import { useStores } from '../../stores/useStores';

import { PurchaseActions } from './PurchaseActions';
import { PurchaseHero } from './PurchaseHero';

export const PurchaseScreen = observer(function PurchaseScreen(): ReactElement {
  const { entitlement, microphone, navigation } = useStores();
  const { isOwned } = entitlement;
  return (
    <AdultScreen backIcon="close" onBack={navigation.goBack}>
      <AdultScrollView isCentered>
        <PurchaseHero isCelebrating={isOwned} />
        <View style={styles.heading}>
          <AdultText variant="display" role="heading" isCentered>
            {isOwned ? purchaseStrings.ownedTitle : purchaseStrings.title}
          </AdultText>
          <AdultText color={colors.secondaryText} isCentered>
            {isOwned ? purchaseStrings.ownedDescription : purchaseStrings.description}
          </AdultText>
        </View>
        <CheckList items={purchaseStrings.benefits} />
        {!isOwned && microphone.availability !== 'available' && (
          <NoticeBanner tone="warning" {...purchaseStrings.speechNotes[microphone.availability]} />
        )}
        <PurchaseActions />
      </AdultScrollView>
    </AdultScreen>
  );
});

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.xs },
});
