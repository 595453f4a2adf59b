import type { FC, Ref } from 'react';
import type { TextInput } from 'react-native';
import { Suggestions } from './Suggestions';
import { TextField } from './TextField';

interface Props {
  value: string;
  usedRegistrars: string[];
  onChange: (registrar: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
}

export const RegistrarField: FC<Props> = ({
  usedRegistrars,
  onChange,
  ...fieldProps
}) => (
  <>
    <TextField
      {...fieldProps}
      label="Registrar"
      placeholder="Where it is registered"
      onChangeText={onChange}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
    <Suggestions
      candidates={usedRegistrars}
      query={fieldProps.value}
      onSelect={onChange}
    />
  </>
);
