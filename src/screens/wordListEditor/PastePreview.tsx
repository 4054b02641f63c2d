import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultText } from '../../components/adult/AdultText';
import { SectionTitle } from '../../components/adult/SectionTitle';
import { accents, colors, radii, spacing } from '../../components/theme';
import { pasteStrings } from '../../content/strings/wordListStrings';
import { isValidWord } from '../../domain/wordLists/isValidWord';

export function PastePreview({ entries }: { readonly entries: readonly string[] }): ReactElement {
  const invalidCount = entries.filter((entry) => !isValidWord(entry)).length;
  return (
    <>
      <SectionTitle
        title={pasteStrings.found}
        detail={invalidCount > 0 ? pasteStrings.formatInvalidCount(invalidCount) : undefined}
      />
      <View style={styles.entries}>
        {entries.map((entry, index) => (
          <View key={index} style={[styles.entry, !isValidWord(entry) && styles.invalidEntry]}>
            {!isValidWord(entry) && (
              <WarningCircleIcon size={18} weight="fill" color={colors.error} />
            )}
            <AdultText variant="label" numberOfLines={1} style={styles.text}>
              {entry}
            </AdultText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  entry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: accents.violet.background,
  },
  invalidEntry: { backgroundColor: accents.coral.background },
  text: { flexShrink: 1 },
});
