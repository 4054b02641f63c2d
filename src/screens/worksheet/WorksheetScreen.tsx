import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';

import { AdultScreen } from '../../components/adult/AdultScreen';
import { AdultScrollView } from '../../components/adult/AdultScrollView';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { SectionTitle } from '../../components/adult/SectionTitle';
import { getPicture } from '../../content/pictures';
import { worksheetStrings } from '../../content/strings/worksheetStrings';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

import { LevelSelector } from './LevelSelector';
import { PrintFooter } from './PrintFooter';
import { RowPreview } from './RowPreview';

interface WorksheetScreenProps {
  readonly collection: CollectionStore;
}

export const WorksheetScreen = observer(function WorksheetScreen({
  collection,
}: WorksheetScreenProps): ReactElement {
  const { navigation, settings, worksheets } = useStores();
  const { content, playableLevels } = collection;
  // Null selects every playable level, including those that a purchase unlocks from this screen.
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string> | null>(null);
  const selectedIds = chosenIds ?? new Set(playableLevels.map((level) => level.id));
  const previewLevel = playableLevels.find(({ id }) => selectedIds.has(id)) ?? content.levels[0];
  const lockedLevelCount = content.levels.length - playableLevels.length;

  useEffect(() => () => worksheets.cancelPrint(), [worksheets]);

  const footer = (
    <PrintFooter
      hasSelection={selectedIds.size > 0}
      onPrint={() => worksheets.requestPrint(collection, selectedIds, getPicture)}
    />
  );

  return (
    <AdultScreen title={worksheetStrings.title} onBack={navigation.goBack} footer={footer}>
      <AdultScrollView>
        <SectionTitle title={content.name} />
        {previewLevel && (
          <RowPreview level={previewLevel} letterCase={settings.values.letterCase} />
        )}
        <LevelSelector levels={playableLevels} selectedIds={selectedIds} onChange={setChosenIds} />
        {lockedLevelCount > 0 && (
          <NoticeBanner
            tone="info"
            message={worksheetStrings.formatLockedLevels(lockedLevelCount)}
            action={{
              label: worksheetStrings.seeFullVersion,
              onPress: () => navigation.openGatedScreen('Purchase'),
            }}
          />
        )}
      </AdultScrollView>
    </AdultScreen>
  );
});
