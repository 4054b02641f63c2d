import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type GridCell, GridItem } from '../../components/childGrid/GridItem';
import { ChildText } from '../../components/ChildText';
import { CollectionIcon } from '../../components/CollectionIcon';
import { getAccentByIndex } from '../../components/getAccentByIndex';
import { StarTotal } from '../../components/StarTotal';
import { colors, radii, spacing } from '../../components/theme';
import { TrophyBadge } from '../../components/TrophyBadge';
import { getTileLabel } from '../../content/strings/childStrings';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

const MAX_SHORT_NAME_LENGTH = 12;

interface ListTileProps extends GridCell {
  readonly list: CollectionStore;
  readonly isHighlighted: boolean;
  /** The idle prompt's hand points at this item. */
  readonly isPromptTarget: boolean;
}

export const ListTile = observer(function ListTile({
  list,
  isPromptTarget,
  ...itemProps
}: ListTileProps): ReactElement {
  const { idlePrompt, playFlow } = useStores();
  const { content, starCount, isComplete } = list;
  const { height } = itemProps;
  const fontSize = height * (content.name.length > MAX_SHORT_NAME_LENGTH ? 0.21 : 0.28);
  return (
    <GridItem
      {...itemProps}
      accessibilityLabel={getTileLabel(content.name, { starCount, isComplete })}
      borderRadius={radii.childCard}
      faceColor={colors.surface}
      edgeColor={getAccentByIndex(content.order).fill}
      isPointedAt={isPromptTarget && idlePrompt.isHandVisible}
      onPress={() => playFlow.openCollection(list)}
    >
      <View style={styles.row}>
        <CollectionIcon collection={content} size={height * 0.7} />
        <View style={styles.details}>
          <ChildText fontSize={fontSize} numberOfLines={2} adjustsFontSizeToFit>
            {content.name}
          </ChildText>
          <StarTotal starCount={starCount} fontSize={height * 0.17} />
        </View>
      </View>
      {isComplete && <TrophyBadge size={height * 0.46} />}
    </GridItem>
  );
});

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  details: { flex: 1, gap: spacing.xs },
});
