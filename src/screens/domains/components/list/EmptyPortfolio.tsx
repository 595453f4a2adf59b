import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '../../../../components/layout/ScrollContent';
import { TabHeader } from '../../../../components/layout/TabHeader';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Icon } from '../../../../components/ui/Icon';
import { Logo } from '../../../../components/ui/Logo';
import { TextButton } from '../../../../components/ui/TextButton';
import { useJsonImport } from '../../../../hooks/useJsonImport';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { layout } from '../../../../theme/layout';
import { radii, spacing } from '../../../../theme/spacing';
import { useTheme } from '../../../../theme/themes';
import { useLayoutSize } from '../../../../theme/useLayoutSize';

const RingedLogo: FC = () => {
  const { colors } = useTheme();
  const ringStyle = [styles.ring, { backgroundColor: colors.switchOn }];
  return (
    <View style={styles.rings}>
      <View style={ringStyle} />
      <View style={[ringStyle, styles.innerRing]} />
      <Logo size={80} />
    </View>
  );
};

export const EmptyPortfolio: FC = () => {
  const navigation = useRootNavigation();
  const importJson = useJsonImport();
  const { isShort } = useLayoutSize();
  return (
    <ScrollContent>
      <TabHeader title="Domains" summary="Dotkeep" />
      <EmptyState
        illustration={isShort ? <Logo size={56} /> : <RingedLogo />}
        title="No domains yet"
        message="Add a domain and Dotkeep reminds you before it expires."
      >
        <Button
          label="Add"
          icon="add"
          onPress={() => navigation.navigate('DomainForm', {})}
        />
        <Button
          label="Import"
          icon="download-outline"
          variant="outlined"
          onPress={importJson}
        />
        <TextButton
          label="Add from spreadsheet"
          onPress={() => navigation.navigate('SpreadsheetImport')}
        />
        <View style={[layout.row, styles.privacyNote]}>
          <Icon name="lock-closed" size={14} />
          <AppText
            variant="secondary"
            color="textTertiary"
            style={layout.shrink}
          >
            No account. Your data stays on this phone.
          </AppText>
        </View>
      </EmptyState>
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  rings: {
    width: 188,
    height: 188,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    inset: 0,
    opacity: 0.1,
    borderRadius: radii.round,
  },
  innerRing: { inset: spacing.xxl },
  privacyNote: { justifyContent: 'center' },
});
