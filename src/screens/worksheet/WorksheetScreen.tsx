import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';

import { AdultScreen } from '../../components/adult/AdultScreen';
import { LevelGrid } from '../../components/adult/LevelGrid';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { worksheetStrings } from '../../content/strings/worksheetStrings';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

import { LevelCheckbox } from './LevelCheckbox';
import { LevelSelection } from './LevelSelection';
import { PrintFooter } from './PrintFooter';
import { SelectionHeader } from './SelectionHeader';

// In dp. A cell is wide enough for the longest word.
const MIN_CELL_WIDTH = 72;
const CELL_PADDING = 14;
const CHARACTER_WIDTH = 10;
const CAPITAL_WIDTH = 14;

interface WorksheetScreenProps {
  readonly collection: CollectionStore;
}

export const WorksheetScreen = observer(function WorksheetScreen({
  collection,
}: WorksheetScreenProps): ReactElement {
  const { navigation, worksheets } = useStores();
  const [selection] = useState(() => new LevelSelection(collection));
  const { content, playableLevels } = collection;
  const lockedLevelCount = content.levels.length - playableLevels.length;
  const maxWordWidth = Math.max(...content.levels.map(({ word }) => estimateWordWidth(word)));

  useEffect(() => () => worksheets.cancelPrint(), [worksheets]);

  const lockedNotice = (
    <NoticeBanner
      tone="info"
      message={worksheetStrings.formatLockedLevels(lockedLevelCount)}
      action={{
        label: worksheetStrings.seeFullVersion,
        onPress: () => navigation.openGatedScreen('Purchase'),
      }}
    />
  );

  return (
    <AdultScreen
      title={worksheetStrings.title}
      onBack={navigation.goBack}
      footer={<PrintFooter collection={collection} selection={selection} />}
    >
      <LevelGrid
        levels={playableLevels}
        minCellWidth={Math.max(MIN_CELL_WIDTH, maxWordWidth + CELL_PADDING)}
        renderLevel={(level) => <LevelCheckbox level={level} selection={selection} />}
        header={<SelectionHeader collection={collection} selection={selection} />}
        footer={lockedLevelCount > 0 ? lockedNotice : null}
      />
    </AdultScreen>
  );
});

function estimateWordWidth(word: string): number {
  return [...word].reduce(
    (width, character) => width + (/[A-Z]/.test(character) ? CAPITAL_WIDTH : CHARACTER_WIDTH),
    0,
  );
}
