import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { EarIcon } from 'phosphor-react-native/src/icons/Ear';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Entrance } from '../../components/Entrance';
import { accents, colors, radii } from '../../components/theme';
import { levelPlayStrings } from '../../content/strings/levelPlayStrings';
import type { Stage } from '../../stores/levelPlay/LevelPlayStore';

const steps = [
  { stage: 'listen', StepIcon: EarIcon, color: accents.blue.fill },
  { stage: 'speak', StepIcon: MicrophoneIcon, color: accents.coral.fill },
  { stage: 'write', StepIcon: PencilSimpleIcon, color: accents.violet.fill },
] as const;

interface StageIndicatorProps {
  readonly stage: Stage;
  readonly width: number;
}

export const StageIndicator = memo(function StageIndicator({
  stage,
  width,
}: StageIndicatorProps): ReactElement {
  const height = width * 0.34;
  const currentIndex = steps.findIndex((step) => step.stage === stage);
  return (
    <View
      accessible
      role="heading"
      aria-label={levelPlayStrings.stages[stage]}
      style={[styles.indicator, { width, height, gap: height * 0.05 }]}
    >
      {steps.map(({ StepIcon, color }, index) => {
        const isCurrent = index === currentIndex;
        const isFinished = index < currentIndex;
        const size = height * (isCurrent ? 0.8 : 0.64);
        const inactiveColor = isFinished ? accents.green.fill : colors.border;
        const backgroundColor = isCurrent ? color : inactiveColor;
        return (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.connector, { width: height * 0.18 }]} />}
            <Entrance
              key={backgroundColor}
              style={[styles.step, { width: size, height: size, backgroundColor }]}
            >
              {isFinished ? (
                <CheckIcon size={size * 0.56} weight="bold" color={colors.onAccent} />
              ) : (
                <StepIcon
                  size={size * 0.58}
                  weight="fill"
                  color={isCurrent ? colors.onAccent : colors.secondaryText}
                />
              )}
            </Entrance>
          </Fragment>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.translucentSurface,
  },
  connector: { height: 4, borderRadius: radii.pill, backgroundColor: colors.surfaceEdge },
  step: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
