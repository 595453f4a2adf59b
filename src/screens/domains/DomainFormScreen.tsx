import type { FC } from 'react';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { AsyncButton } from '../../components/ui/AsyncButton';
import type { RootScreenProps } from '../../types/navigation';
import { DetailFields } from './components/form/DetailFields';
import { IdentityFields } from './components/form/IdentityFields';
import { RenewalFields } from './components/form/RenewalFields';
import { useDomainForm } from './hooks/useDomainForm';

export const DomainFormScreen: FC<RootScreenProps<'DomainForm'>> = ({
  navigation,
  route,
}) => {
  const { domainId } = route.params;
  const { control, submitForm } = useDomainForm(domainId);
  const title = domainId === undefined ? 'Add domain' : 'Edit domain';

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          backLabel="Cancel"
          onBack={navigation.goBack}
        />
      }
    >
      <ScrollContent>
        <IdentityFields control={control} />
        <RenewalFields control={control} />
        <DetailFields control={control} />
      </ScrollContent>
      <BottomBar>
        <AsyncButton label="Save" onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
};
