import { memo, useRef } from 'react';
import { Controller } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { RegistrarField } from '../../../../components/forms/RegistrarField';
import { Card } from '../../../../components/ui/Card';
import { useAppSelector } from '../../../../state/hooks';
import { selectRegistrarNames } from '../../../../state/selectors/domainSelectors';
import type { DomainFormControl } from '../../hooks/useDomainForm';

interface Props {
  control: DomainFormControl;
}

export const IdentityFields = memo<Props>(({ control }) => {
  const registrarRef = useRef<TextInput>(null);
  const usedRegistrars = useAppSelector(selectRegistrarNames);
  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label="Domain name"
        isRequired
        placeholder="example.com"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => registrarRef.current?.focus()}
      />
      <Controller
        control={control}
        name="registrar"
        render={({ field, fieldState }) => (
          <RegistrarField
            ref={input => {
              registrarRef.current = input;
              field.ref(input);
            }}
            value={field.value ?? ''}
            usedRegistrars={usedRegistrars}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </Card>
  );
});
