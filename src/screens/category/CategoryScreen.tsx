import { Observer, observer } from 'mobx-react-lite';
import { type ReactElement, useContext } from 'react';

import type { GridItemShape } from '../../components/childGrid/getGridLayout';
import { GridHeader } from '../../components/childGrid/GridHeader';
import { GridScreen } from '../../components/childGrid/GridScreen';
import { getCollectionTheme } from '../../components/getCollectionTheme';
import { Mascot } from '../../components/mascot/Mascot';
import { ScreenVisibilityContext } from '../../components/ScreenVisibilityContext';
import type { LevelCollection } from '../../domain/levels/levelCollection';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

import { LevelBubble } from './LevelBubble';

const MAX_SHORT_WORD_LENGTH = 4;

interface CategoryScreenProps {
  readonly collection: CollectionStore;
}

/** The levels of one category or custom list. */
export const CategoryScreen = observer(function CategoryScreen({
  collection,
}: CategoryScreenProps): ReactElement {
  const { navigation, voice } = useStores();
  const { content, firstUnfinishedLevel, playableLevels, starCount } = collection;
  const suggestedLevel = firstUnfinishedLevel ?? playableLevels[0];
  const isVisible = useContext(ScreenVisibilityContext);

  return (
    <GridScreen
      scenery={getCollectionTheme(content.id).scenery}
      header={
        <GridHeader
          title={content.name}
          starCount={starCount}
          isBackToHome={navigation.entries.every(({ route }) => route.name !== 'ListPicker')}
          onBack={navigation.goBack}
        />
      }
      itemShape={getItemShape(content)}
      items={content.levels}
      focusedItem={suggestedLevel}
      getItemKey={(level) => level.id}
      renderItem={(level, cell) => (
        <LevelBubble
          level={level}
          {...cell}
          isLocked={!playableLevels.includes(level)}
          isHighlighted={level === firstUnfinishedLevel}
          isPromptTarget={isVisible && level === suggestedLevel}
        />
      )}
      renderMascot={(size) => (
        <Observer>
          {() => <Mascot isSpeaking={isVisible && voice.isSpeaking} size={size} />}
        </Observer>
      )}
    />
  );
});

function getItemShape({ kind, levels }: LevelCollection): GridItemShape {
  if (kind === 'category') return 'bubble';
  return levels.every(({ word }) => word.length <= MAX_SHORT_WORD_LENGTH) ? 'card' : 'wideCard';
}
