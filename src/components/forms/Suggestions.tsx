import type { FC } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { Chip } from '../ui/Chip';

interface Props {
  /** In order of preference. */
  candidates: string[];
  query: string;
  onSelect: (suggestion: string) => void;
}

const MAX_SUGGESTION_COUNT = 8;

export const Suggestions: FC<Props> = ({ candidates, query, onSelect }) => {
  const substring = query.trim().toLowerCase();
  const suggestions = candidates
    .filter(
      candidate =>
        candidate !== query && candidate.toLowerCase().includes(substring),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion}
          label={`Use ${suggestion}`}
          text={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
    marginHorizontal: -spacing.lg,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
