import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { childStrings, getStarCountLabel } from '../../content/strings/childStrings';
import { ChildButton } from '../ChildButton';
import { ChildText } from '../ChildText';
import { StarTotal } from '../StarTotal';
import { colors, controlSizes, radii, spacing } from '../theme';
import { useDeviceSizes } from '../useDeviceSizes';

const MAX_SHORT_TITLE_LENGTH = 9;

const phoneSizes = {
  button: controlSizes.child,
  shortTitle: 29,
  longTitle: 20,
  total: 20,
  gap: spacing.md,
  padding: spacing.lg,
};
const tabletSizes = {
  button: 88,
  shortTitle: 46,
  longTitle: 34,
  total: 30,
  gap: spacing.xl,
  padding: spacing.xxl,
};

interface GridHeaderProps {
  readonly title: string;
  readonly starCount: number;
  /** Shows a house in place of the back arrow. */
  readonly isBackToHome: boolean;
  readonly onBack: () => void;
}

export const GridHeader = memo(function GridHeader({
  title,
  starCount,
  isBackToHome,
  onBack,
}: GridHeaderProps): ReactElement {
  const sizes = useDeviceSizes(phoneSizes, tabletSizes);
  const titleSize = title.length > MAX_SHORT_TITLE_LENGTH ? sizes.longTitle : sizes.shortTitle;
  return (
    <View style={[styles.header, { gap: sizes.gap, paddingHorizontal: sizes.padding }]}>
      <ChildButton
        accessibilityLabel={isBackToHome ? childStrings.home : childStrings.back}
        icon={isBackToHome ? HouseIcon : ArrowLeftIcon}
        iconWeight={isBackToHome ? 'fill' : 'bold'}
        size={sizes.button}
        onPress={onBack}
      />
      <ChildText role="heading" fontSize={titleSize} numberOfLines={3} style={styles.title}>
        {title}
      </ChildText>
      <View accessible role="img" aria-label={getStarCountLabel(starCount)} style={styles.total}>
        <StarTotal starCount={starCount} fontSize={sizes.total} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  total: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
