import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { ListTile } from './ListTile';
import { getGridLayout } from '../../components/childGrid/getGridLayout';
import { GridHeader } from '../../components/childGrid/GridHeader';
import { GridScreen } from '../../components/childGrid/GridScreen';
import { customListTheme } from '../../components/getCollectionTheme';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';
import { childStrings } from '../../content/strings/childStrings';
import { useStores } from '../../stores/useStores';

export const ListPickerScreen = observer(function ListPickerScreen(): ReactElement {
  const { catalog, idlePrompt, navigation } = useStores();
  const { lists, listStarCount } = catalog;
  const layout = getGridLayout('wideCard', useSafeAreaSize());

  const firstUnfinishedList = lists.find((list) => !list.isComplete);
  const suggestedList = firstUnfinishedList ?? lists[0];
  const isHandVisible = navigation.currentRoute?.name === 'ListPicker' && idlePrompt.isHandVisible;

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
      layout={layout}
      items={lists}
      focusedIndex={lists.findIndex((list) => list === suggestedList)}
      getItemKey={(list) => list.content.id}
      renderItem={(list) => (
        <ListTile
          list={list}
          width={layout.itemWidth}
          height={layout.itemHeight}
          isHighlighted={list === firstUnfinishedList}
          isPointedAt={isHandVisible && list === suggestedList}
        />
      )}
    />
  );
});
