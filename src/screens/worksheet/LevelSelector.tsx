import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AdultButton } from '../../components/adult/AdultButton';
import { AdultText } from '../../components/adult/AdultText';
import { spacing } from '../../components/theme';
import { worksheetStrings } from '../../content/strings/worksheetStrings';
import type { Level } from '../../domain/levels/level';

import { LevelCheckbox } from './LevelCheckbox';

// In dp. A cell is wide enough for the longest word at the system font scale.
const MIN_CELL_WIDTH = 80;
const CELL_PADDING = 24;
const CHARACTER_WIDTH = 10;

interface LevelSelectorProps {
  readonly levels: readonly Level[];
  readonly selectedIds: ReadonlySet<string>;
  readonly onChange: (selectedIds: ReadonlySet<string>) => void;
}

export function LevelSelector({ levels, selectedIds, onChange }: LevelSelectorProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(windowWidth);
  const maxWordLength = Math.max(...levels.map((level) => level.word.length));
  const wordCellWidth = maxWordLength * CHARACTER_WIDTH * fontScale + CELL_PADDING;
  const columnCount = Math.max(1, Math.floor(gridWidth / Math.max(MIN_CELL_WIDTH, wordCellWidth)));
  const areAllSelected = selectedIds.size === levels.length;

  const toggleLevel = (levelId: string): void => {
    const nextIds = new Set(selectedIds);
    if (nextIds.has(levelId)) nextIds.delete(levelId);
    else nextIds.add(levelId);
    onChange(nextIds);
  };

  return (
    <View>
      <View style={styles.header}>
        <AdultText variant="heading" role="heading">
          {worksheetStrings.formatSelectedCount(selectedIds.size, levels.length)}
        </AdultText>
        <AdultButton
          variant="text"
          label={areAllSelected ? worksheetStrings.selectNone : worksheetStrings.selectAll}
          onPress={() => onChange(new Set(areAllSelected ? [] : levels.map((level) => level.id)))}
        />
      </View>
      <View style={styles.grid} onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}>
        {levels.map((level) => (
          <View
            key={level.id}
            style={[styles.cell, { width: Math.floor(gridWidth / columnCount) }]}
          >
            <LevelCheckbox
              level={level}
              isChecked={selectedIds.has(level.id)}
              onToggle={() => toggleLevel(level.id)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { padding: spacing.xs },
});
