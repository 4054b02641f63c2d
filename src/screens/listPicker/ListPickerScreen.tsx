import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { GridHeader } from '../../components/childGrid/GridHeader';
import { GridScreen } from '../../components/childGrid/GridScreen';
import { customListTheme } from '../../components/getCollectionTheme';
import { childStrings } from '../../content/strings/childStrings';
import { useStores } from '../../stores/useStores';

import { ListTile } from './ListTile';

export const ListPickerScreen = observer(function ListPickerScreen(): ReactElement {
  const { catalog, idlePrompt, navigation, voice } = useStores();
  const { lists, listStarCount } = catalog;

  const firstUnfinishedList = lists.find((list) => !list.isComplete);
  const suggestedList = firstUnfinishedList ?? lists[0];
  const isVisible = navigation.currentRoute?.name === 'ListPicker';
  const isHandVisible = isVisible && idlePrompt.isHandVisible;

  return (
    <GridScreen
      scenery={customListTheme.scenery}
      header={
        <GridHeader
          title={childStrings.myWords}
          starCount={listStarCount}
          isBackToHome
          onBack={navigation.goBack}
        />
      }
      itemShape="wideCard"
      items={lists}
      focusedItem={suggestedList}
      isSpeaking={isVisible && voice.isSpeaking}
      getItemKey={(list) => list.content.id}
      renderItem={(list, size) => (
        <ListTile
          list={list}
          {...size}
          isHighlighted={list === firstUnfinishedList}
          isPointedAt={isHandVisible && list === suggestedList}
        />
      )}
    />
  );
});
