import { observer } from 'mobx-react-lite';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactElement } from 'react';

import { AdultButton } from '../../components/adult/AdultButton';
import { AdultScreen } from '../../components/adult/AdultScreen';
import { AdultScrollView } from '../../components/adult/AdultScrollView';
import { purchaseStrings } from '../../content/strings/purchaseStrings';
import { reportStrings } from '../../content/strings/reportStrings';
import { isLevelPlayable } from '../../domain/levels/isLevelPlayable';
import type { Level } from '../../domain/levels/level';
import { useStores } from '../../stores/useStores';

import { LastRunSection } from './LastRunSection';
import { LevelSummary } from './LevelSummary';
import { SampleComparison } from './SampleComparison';

export const LevelReportScreen = observer(function LevelReportScreen({
  level,
}: {
  readonly level: Level;
}): ReactElement {
  const { entitlement, navigation, playFlow, progress } = useStores();
  const levelProgress = progress.progressByLevelId.get(level.id);
  const isLocked = !isLevelPlayable(level, entitlement.isOwned);
  const mainButton = isLocked ? (
    <AdultButton
      label={purchaseStrings.buyFullVersion}
      onPress={() => navigation.openGatedScreen('Purchase')}
    />
  ) : (
    <AdultButton
      icon={PlayIcon}
      iconWeight="fill"
      label={reportStrings.playLevel}
      onPress={() => playFlow.openLevel(level)}
    />
  );

  return (
    <AdultScreen
      title={reportStrings.formatLevelName(level)}
      onBack={navigation.goBack}
      footer={mainButton}
    >
      <AdultScrollView>
        <LevelSummary level={level} progress={levelProgress} isLocked={isLocked} />
        <SampleComparison
          word={level.word}
          firstSample={progress.readFirstSample(level.id)}
          latestSample={progress.readLatestSample(level.id)}
        />
        {levelProgress && <LastRunSection run={levelProgress} />}
      </AdultScrollView>
    </AdultScreen>
  );
});
