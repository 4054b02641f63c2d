import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdultScreen } from '../../components/adult/AdultScreen';
import { AdultScrollView } from '../../components/adult/AdultScrollView';
import { AdultText } from '../../components/adult/AdultText';
import { useIsLargeText } from '../../components/adult/useIsLargeText';
import { Picture } from '../../components/Picture';
import { accents, colors, radii, spacing } from '../../components/theme';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';
import { gateStrings } from '../../content/strings/gateStrings';
import type { GateStore } from '../../stores/navigation/GateStore';
import { useStores } from '../../stores/useStores';

import { AnswerDisplay } from './AnswerDisplay';
import { Keypad } from './Keypad';

/** Below this height in dp, the padlock is left out and the keys are shorter. */
const MIN_FULL_LAYOUT_HEIGHT = 730;
const KEY_HEIGHT = 76;
const COMPACT_KEY_HEIGHT = 64;

export function GateScreen({ gate }: { readonly gate: GateStore }): ReactElement {
  const { navigation } = useStores();
  const isLargeText = useIsLargeText();
  const isCompact = useSafeAreaSize().height < MIN_FULL_LAYOUT_HEIGHT || isLargeText;
  return (
    <AdultScreen title={gateStrings.title} backIcon="close" onBack={navigation.goBack}>
      <AdultScrollView isCentered>
        <View style={styles.content}>
          {!isCompact && (
            <View style={styles.padlock}>
              <Picture name="locked" size={64} />
            </View>
          )}
          <View>
            <AdultText color={colors.secondaryText} isCentered>
              {gateStrings.prompt}
            </AdultText>
            <AdultText variant="display" isCentered>
              {gateStrings.formatQuestion(gate.question)}
            </AdultText>
          </View>
          <AnswerDisplay gate={gate} />
          <Keypad
            keyHeight={isCompact ? COMPACT_KEY_HEIGHT : KEY_HEIGHT}
            onDigit={gate.enterDigit}
            onDelete={gate.deleteDigit}
            onConfirm={gate.submitAnswer}
          />
        </View>
      </AdultScrollView>
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.lg },
  padlock: { padding: 20, borderRadius: radii.pill, backgroundColor: accents.violet.background },
});
