import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultText } from '../../components/adult/AdultText';
import { RaisedPressable } from '../../components/adult/RaisedPressable';
import { colors, spacing, textButtonAccent } from '../../components/theme';
import { gateStrings } from '../../content/strings/gateStrings';

const NONZERO_DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const MAX_DIGIT_FONT_SCALE = 1.5;

interface KeypadProps {
  readonly keyHeight: number;
  readonly onDigit: (digit: number) => void;
  readonly onDelete: () => void;
  readonly onConfirm: () => void;
}

export function Keypad({ keyHeight, onDigit, onDelete, onConfirm }: KeypadProps): ReactElement {
  const keyProps = {
    faceColor: colors.surface,
    edgeColor: colors.surfaceEdge,
    style: [styles.key, { minHeight: keyHeight }],
  };
  const renderDigitKey = (digit: number): ReactElement => (
    <RaisedPressable
      key={digit}
      {...keyProps}
      accessibilityLabel={String(digit)}
      onPress={() => onDigit(digit)}
    >
      <AdultText variant="display" maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}>
        {digit}
      </AdultText>
    </RaisedPressable>
  );

  return (
    <View style={styles.keypad}>
      {NONZERO_DIGITS.map(renderDigitKey)}
      <RaisedPressable
        {...keyProps}
        accessibilityLabel={gateStrings.deleteDigit}
        onPress={onDelete}
      >
        <BackspaceIcon size={30} weight="bold" color={colors.text} />
      </RaisedPressable>
      {renderDigitKey(0)}
      <RaisedPressable
        {...keyProps}
        faceColor={textButtonAccent.fill}
        edgeColor={textButtonAccent.border}
        accessibilityLabel={gateStrings.confirm}
        onPress={onConfirm}
      >
        <CheckIcon size={30} weight="bold" color={colors.onAccent} />
      </RaisedPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', maxWidth: 330, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  key: { flexBasis: '28%', flexGrow: 1 },
});
