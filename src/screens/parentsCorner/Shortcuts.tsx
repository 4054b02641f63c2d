import { observer } from 'mobx-react-lite';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { ListHeartIcon } from 'phosphor-react-native/src/icons/ListHeart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../components/theme';
import { parentsCornerStrings } from '../../content/strings/parentsCornerStrings';
import { settingsStrings } from '../../content/strings/settingsStrings';
import { useStores } from '../../stores/useStores';

import { ShortcutCard } from './ShortcutCard';

/** The two most used destinations. They come before the reports, which can be many screens long. */
export const Shortcuts = observer(function Shortcuts(): ReactElement {
  const { navigation, wordLists } = useStores();
  return (
    <View style={styles.row}>
      <ShortcutCard
        icon={ListHeartIcon}
        label={parentsCornerStrings.wordLists}
        detail={parentsCornerStrings.formatListCount(wordLists.lists.length)}
        onPress={() => navigation.openAdultScreen({ name: 'WordLists' })}
      />
      <ShortcutCard
        icon={GearSixIcon}
        label={settingsStrings.title}
        detail={parentsCornerStrings.settingsDetail}
        onPress={() => navigation.openAdultScreen({ name: 'Settings' })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingVertical: spacing.xs },
});
