import { Children, Fragment, isValidElement } from 'react';
import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { Divider } from './Divider';

/** Puts a divider between its children. */
export const RowGroup: FC<PropsWithChildren> = ({ children }) => (
  <View style={styles.group}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </View>
);

const styles = StyleSheet.create({
  // Offsets part of the padding of the first and last rows.
  group: { marginVertical: -spacing.xs },
});
