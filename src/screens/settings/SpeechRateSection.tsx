import Slider from '@react-native-community/slider';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AdultText } from '../../components/adult/AdultText';
import { pressStyles } from '../../components/adult/pressStyles';
import { Section } from '../../components/adult/Section';
import { Picture } from '../../components/Picture';
import { colors, controlSizes, radii, spacing, textButtonAccent } from '../../components/theme';
import { settingsStrings } from '../../content/strings/settingsStrings';
import { spokenStrings } from '../../content/strings/spokenStrings';
import type { SpeechRate } from '../../domain/settings/settings';
import { useStores } from '../../stores/useStores';

import { useSetting } from './useSetting';

// The slider passes a value of 0 to its native view as undefined, so the values start at 1.
const sliderValues: Readonly<Record<SpeechRate, number>> = { slow: 1, normal: 2 };
const strings = settingsStrings.speechRate;

export const SpeechRateSection = observer(function SpeechRateSection(): ReactElement {
  const { settings, voice } = useStores();
  const [selectedRate, setSelectedRate] = useSetting('speechRate');

  const selectRate = (speechRate: SpeechRate): void => {
    setSelectedRate(speechRate);
    void voice.speakUtterances([spokenStrings.speechRateSample]);
  };

  const selectSliderValue = (value: number): void => {
    const speechRate = value === sliderValues.slow ? 'slow' : 'normal';
    // A drag can report the same step again before `selectedRate` is rendered.
    if (speechRate !== settings.values.speechRate) selectRate(speechRate);
  };

  const renderEnd = (speechRate: SpeechRate, pictureName: string): ReactElement => (
    <Pressable
      role="radio"
      accessibilityLabel={strings[speechRate]}
      aria-checked={speechRate === selectedRate}
      onPress={() => selectRate(speechRate)}
      style={({ pressed }) => [styles.end, pressed && pressStyles.pressed]}
    >
      <Picture name={pictureName} size={controlSizes.adult} />
      <AdultText
        variant="label"
        color={speechRate === selectedRate ? colors.adultPrimary : colors.secondaryText}
      >
        {strings[speechRate]}
      </AdultText>
    </Pressable>
  );

  return (
    <Section title={strings.title}>
      <View style={styles.row}>
        {renderEnd('slow', 'snail')}
        <View style={styles.sliderArea}>
          <View style={[styles.track, selectedRate === 'normal' && styles.filledTrack]} />
          <Slider
            accessibilityLabel={strings.title}
            accessibilityValue={{ text: strings[selectedRate] }}
            minimumValue={sliderValues.slow}
            maximumValue={sliderValues.normal}
            step={1}
            value={sliderValues[selectedRate]}
            onValueChange={selectSliderValue}
            tapToSeek
            thumbSize={28}
            thumbTintColor={textButtonAccent.border}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            style={styles.slider}
          />
        </View>
        {renderEnd('normal', 'rabbit')}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  end: { minWidth: 56, alignItems: 'center' },
  sliderArea: { flex: 1, height: controlSizes.adult, justifyContent: 'center' },
  slider: { height: controlSizes.adult },
  // The platform's track has a fixed thickness, so it is transparent and this one shows through.
  track: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceEdge,
  },
  filledTrack: { backgroundColor: colors.ink },
});
