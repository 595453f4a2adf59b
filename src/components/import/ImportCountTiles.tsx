import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/themes';
import type { ImportPreview } from '../../types/import';
import { formatInteger } from '../../utils/formatNumber';
import { AppText } from '../ui/AppText';
import { ENTRY_APPEARANCE } from './entryAppearance';

interface Props {
  preview: ImportPreview;
}

export const ImportCountTiles: FC<Props> = ({ preview }) => {
  const { tints } = useTheme();
  const tiles = [
    { ...ENTRY_APPEARANCE.new, count: preview.newEntries.length },
    { ...ENTRY_APPEARANCE.duplicate, count: preview.duplicateEntries.length },
    { ...ENTRY_APPEARANCE.invalid, count: preview.invalidEntries.length },
  ];
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, accent, count }) => {
        const color = count > 0 ? accent : 'neutral';
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${formatInteger(count)} ${label.toLowerCase()}`}
            style={[styles.tile, { backgroundColor: tints[color] }]}
          >
            <AppText variant="figure" color={color} isNumeric>
              {formatInteger(count)}
            </AppText>
            <AppText variant="label" color={color}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    padding: spacing.md,
    borderRadius: radii.control,
  },
});
