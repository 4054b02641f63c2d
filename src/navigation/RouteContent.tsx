import { memo, type ReactElement } from 'react';

import { AboutScreen } from '../screens/about/AboutScreen';
import { CategoryScreen } from '../screens/category/CategoryScreen';
import { CollectionReportScreen } from '../screens/collectionReport/CollectionReportScreen';
import { ErrorScreen } from '../screens/error/ErrorScreen';
import { GateScreen } from '../screens/gate/GateScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LevelCompleteScreen } from '../screens/levelComplete/LevelCompleteScreen';
import { LevelPlayScreen } from '../screens/levelPlay/LevelPlayScreen';
import { LevelReportScreen } from '../screens/levelReport/LevelReportScreen';
import { ListPickerScreen } from '../screens/listPicker/ListPickerScreen';
import { MicrophoneSetupScreen } from '../screens/microphoneSetup/MicrophoneSetupScreen';
import { ParentsCornerScreen } from '../screens/parentsCorner/ParentsCornerScreen';
import { PurchaseScreen } from '../screens/purchase/PurchaseScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { WordListEditorScreen } from '../screens/wordListEditor/WordListEditorScreen';
import { WordListsScreen } from '../screens/wordLists/WordListsScreen';
import { WorksheetScreen } from '../screens/worksheet/WorksheetScreen';
import type { Route } from '../stores/navigation/routes';

export const RouteContent = memo(function RouteContent({
  route,
}: {
  readonly route: Route;
}): ReactElement {
  switch (route.name) {
    case 'Setup':
      return <SetupScreen />;
    case 'Home':
      return <HomeScreen />;
    case 'ListPicker':
      return <ListPickerScreen />;
    case 'Category':
      return <CategoryScreen collection={route.collection} />;
    case 'LevelPlay':
      return <LevelPlayScreen levelPlay={route.levelPlay} />;
    case 'LevelComplete':
      return <LevelCompleteScreen levelComplete={route.levelComplete} />;
    case 'Error':
      return <ErrorScreen />;
    case 'Gate':
      return <GateScreen gate={route.gate} />;
    case 'ParentsCorner':
      return <ParentsCornerScreen />;
    case 'Purchase':
      return <PurchaseScreen />;
    case 'Settings':
      return <SettingsScreen />;
    case 'MicrophoneSetup':
      return <MicrophoneSetupScreen />;
    case 'About':
      return <AboutScreen />;
    case 'WordLists':
      return <WordListsScreen />;
    case 'WordListEditor':
      return <WordListEditorScreen listId={route.listId} />;
    case 'CollectionReport':
      return <CollectionReportScreen collection={route.collection} />;
    case 'LevelReport':
      return <LevelReportScreen level={route.level} />;
    case 'Worksheet':
      return <WorksheetScreen collection={route.collection} />;
  }
});
