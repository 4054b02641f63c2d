import { Observer, observer } from 'mobx-react-lite';
import { type ReactElement, useContext } from 'react';

import { GridHeader } from '../../components/childGrid/GridHeader';
import { GridScreen } from '../../components/childGrid/GridScreen';
import { customListTheme } from '../../components/getCollectionTheme';
import { Mascot } from '../../components/mascot/Mascot';
import { ScreenVisibilityContext } from '../../components/ScreenVisibilityContext';
import { childStrings } from '../../content/strings/childStrings';
import { useStores } from '../../stores/useStores';

import { ListTile } from './ListTile';

export const ListPickerScreen = observer(function ListPickerScreen(): ReactElement {
  const { catalog, navigation, voice } = useStores();
  const { lists, listStarCount } = catalog;

  const firstUnfinishedList = lists.find((list) => !list.isComplete);
  const suggestedList = firstUnfinishedList ?? lists[0];
  const isVisible = useContext(ScreenVisibilityContext);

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
      getItemKey={(list) => list.content.id}
      renderItem={(list, cell) => (
        <ListTile
          list={list}
          {...cell}
          isHighlighted={list === firstUnfinishedList}
          isPromptTarget={isVisible && list === suggestedList}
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
