import { FlashList } from '@shopify/flash-list';
import xor from 'lodash/xor';
import { useState } from 'react';
import type { FC, ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import { useCurrentOverlay } from '../../../../components/modals/overlayContext';
import { AppPressable } from '../../../../components/ui/AppPressable';
import { AppText } from '../../../../components/ui/AppText';
import { AsyncButton } from '../../../../components/ui/AsyncButton';
import { Checkmark } from '../../../../components/ui/Checkmark';
import { Divider } from '../../../../components/ui/Divider';
import { RowContent } from '../../../../components/ui/RowContent';
import { TextButton } from '../../../../components/ui/TextButton';
import { createRenewalEdit } from '../../../../rules/domainEdits';
import { layout } from '../../../../theme/layout';
import type { Domain } from '../../../../types/domain';
import { formatDate } from '../../../../utils/formatDate';
import { formatInteger } from '../../../../utils/formatNumber';
import { addYears } from '../../../../utils/isoDate';
import { describeDomains } from '../../describeDomains';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';

interface Props {
  domains: Domain[];
}

export const AutoRenewSheet: FC<Props> = ({ domains }) => {
  const { closeOverlay } = useCurrentOverlay();
  const applyEdit = useUndoableEdit();
  const [selectedDomains, setSelectedDomains] = useState(domains);
  const areAllSelected = selectedDomains.length === domains.length;

  const confirmRenewals = async (): Promise<void> => {
    if (
      await applyEdit(
        selectedDomains,
        createRenewalEdit(1),
        `Renewed ${describeDomains(selectedDomains)} for 1 year`,
      )
    ) {
      closeOverlay();
    }
  };

  const renderRow = ({ item: domain }: { item: Domain }): ReactElement => {
    const isSelected = selectedDomains.includes(domain);
    const dateChange = `${formatDate(domain.expiryDate)} → ${formatDate(addYears(domain.expiryDate, 1))}`;
    return (
      <AppPressable
        role="checkbox"
        label={domain.name}
        accessibilityHint={dateChange}
        aria-checked={isSelected}
        onPress={() => setSelectedDomains(current => xor(current, [domain]))}
      >
        <RowContent title={domain.name} subtitle={dateChange}>
          <Checkmark isChecked={isSelected} />
        </RowContent>
      </AppPressable>
    );
  };

  return (
    <BottomSheet
      title="Confirm renewals"
      listRowCount={domains.length}
      footer={
        <AsyncButton
          label={`Mark ${formatInteger(selectedDomains.length)} as renewed`}
          disabled={selectedDomains.length === 0}
          onPress={confirmRenewals}
        />
      }
    >
      <FlashList
        data={domains}
        keyExtractor={domain => domain.id}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <>
            <AppText color="textSecondary">
              Auto-renewal can fail, for example when a card expires. Check with
              your registrar, and untick any that didn’t renew.
            </AppText>
            <View style={layout.row}>
              <TextButton
                label={areAllSelected ? 'Select none' : 'Select all'}
                onPress={() =>
                  setSelectedDomains(areAllSelected ? [] : domains)
                }
              />
            </View>
          </>
        }
      />
    </BottomSheet>
  );
};
