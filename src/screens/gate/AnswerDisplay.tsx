import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultText } from '../../components/adult/AdultText';
import { colors, radii, spacing } from '../../components/theme';
import { gateStrings } from '../../content/strings/gateStrings';
import type { GateStore } from '../../stores/navigation/GateStore';

interface AnswerDisplayProps {
  readonly gate: GateStore;
}

export const AnswerDisplay = observer(function AnswerDisplay({
  gate,
}: AnswerDisplayProps): ReactElement {
  const { answerText } = gate;
  return (
    <View
      accessible
      accessibilityLabel={gateStrings.formatAnswerLabel(answerText)}
      style={styles.answer}
    >
      <AdultText
        variant="display"
        color={answerText === '' ? colors.secondaryText : colors.text}
        isCentered
      >
        {answerText || gateStrings.answerPlaceholder}
      </AdultText>
    </View>
  );
});

const styles = StyleSheet.create({
  answer: {
    minWidth: 148,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.adultPrimary,
    borderRadius: radii.adultCard,
    backgroundColor: colors.surface,
  },
});
