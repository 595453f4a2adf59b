import { FlashList } from '@shopify/flash-list';
import capitalize from 'lodash/capitalize';
import { useMemo, useState } from 'react';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPreviewEntries } from '../../rules/import/importChanges';
import { spacing } from '../../theme/spacing';
import { useLayoutSize } from '../../theme/useLayoutSize';
import type {
  DuplicatePolicy,
  ImportPreview,
  OverwritePolicy,
} from '../../types/import';
import { SegmentedControl } from '../forms/SegmentedControl';
import { BottomSheet } from '../modals/BottomSheet';
import { useCurrentOverlay } from '../modals/overlayContext';
import { AppText } from '../ui/AppText';
import { AsyncButton } from '../ui/AsyncButton';
import { Divider } from '../ui/Divider';
import { ImportCountTiles } from './ImportCountTiles';
import { ImportEntryRow } from './ImportEntryRow';

interface Props {
  sourceName: string;
  preview: ImportPreview;
  /** The alternative to skipping duplicates. */
  overwritePolicy: OverwritePolicy;
  /** Resolves with true if the records were stored. */
  onImport: (policy: DuplicatePolicy) => Promise<boolean>;
}

export const ImportPreviewSheet: FC<Props> = ({
  sourceName,
  preview,
  overwritePolicy,
  onImport,
}) => {
  const { closeOverlay } = useCurrentOverlay();
  const { isShort } = useLayoutSize();
  const [policy, setPolicy] = useState<DuplicatePolicy>('skip');
  const entries = useMemo(
    () => listPreviewEntries(preview, overwritePolicy),
    [overwritePolicy, preview],
  );

  const importRecords = async (): Promise<void> => {
    if (await onImport(policy)) {
      closeOverlay();
    }
  };

  const policies: DuplicatePolicy[] = ['skip', overwritePolicy];
  const policyControl = (
    <View style={styles.policy}>
      <AppText variant="label" color="textSecondary">
        Domains you already have
      </AppText>
      <SegmentedControl
        label="Domains you already have"
        options={policies.map(value => ({ value, label: capitalize(value) }))}
        value={policy}
        onChange={setPolicy}
      />
    </View>
  );

  return (
    <BottomSheet
      title="Import preview"
      subtitle={sourceName}
      // A duplicate lists its changes, which can take the height of several rows.
      listRowCount={entries.length + 2 * preview.duplicateEntries.length}
      footer={
        <>
          {!isShort && policyControl}
          <AsyncButton
            label="Import"
            disabled={entries.length === preview.invalidEntries.length}
            onPress={importRecords}
          />
        </>
      }
    >
      <FlashList
        data={entries}
        renderItem={({ item }) => (
          <ImportEntryRow entry={item} overwritePolicy={overwritePolicy} />
        )}
        ItemSeparatorComponent={Divider}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <View style={styles.header}>
            <ImportCountTiles preview={preview} />
            {isShort && policyControl}
          </View>
        }
        ListEmptyComponent={
          <AppText color="textSecondary">
            This file has no domains in it.
          </AppText>
        }
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  policy: { gap: spacing.xs },
});
