import { arc, pie } from 'd3-shape';
import type { PieArcDatum } from 'd3-shape';
import type { FC, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface Slice {
  value: number;
  color: string;
}

interface Props {
  /** The spoken summary. */
  label: string;
  slices: Slice[];
  /** Shown in the centre. */
  children: ReactNode;
}

const RADIUS = 56;

const computeAngles = pie<Slice>()
  .value(slice => slice.value)
  .sort(null)
  .padAngle(0.04);
const createArcPath = arc<PieArcDatum<Slice>>()
  .innerRadius(RADIUS - 15)
  .outerRadius(RADIUS)
  .cornerRadius(2);

export const Donut: FC<Props> = ({ label, slices, children }) => {
  // The ring grows with the text that it holds.
  const size = 2 * RADIUS * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.donut, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
        style={styles.ring}
      >
        {computeAngles(slices.filter(slice => slice.value > 0)).map(angles => (
          <Path
            key={angles.data.color}
            d={createArcPath(angles) ?? ''}
            fill={angles.data.color}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  donut: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
