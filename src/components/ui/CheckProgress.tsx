import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { formatInteger } from '../../utils/formatNumber';
import { HorizontalBar } from '../charts/HorizontalBar';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface Props {
  finishedCount: number;
  totalCount: number;
  onStop: () => void;
}

export const CheckProgress: FC<Props> = ({
  finishedCount,
  totalCount,
  onStop,
}) => (
  <View style={layout.row}>
    <AppText
      variant="secondary"
      color="textSecondary"
      isNumeric
      style={layout.shrink}
    >
      {`Checking ${formatInteger(finishedCount + 1)} of ${formatInteger(totalCount)}`}
    </AppText>
    <View
      accessible
      role="progressbar"
      aria-label="Websites checked"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={finishedCount}
      style={styles.bar}
    >
      <HorizontalBar
        fraction={finishedCount / totalCount}
        color="primary"
        trackColor="border"
      />
    </View>
    <TextButton label="Stop" onPress={onStop} />
  </View>
);

const styles = StyleSheet.create({
  bar: { flexGrow: 1, minWidth: 48 },
});
