import union from 'lodash/union';
import without from 'lodash/without';
import { useState } from 'react';
import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppTextInput } from '../../../../components/forms/AppTextInput';
import { FieldFrame } from '../../../../components/forms/FieldFrame';
import { Suggestions } from '../../../../components/forms/Suggestions';
import { Chip } from '../../../../components/ui/Chip';
import { TAG_SEPARATOR, tagInputSchema } from '../../../../rules/domainForm';
import { useAppSelector } from '../../../../state/hooks';
import { selectTagSegments } from '../../../../state/selectors/domainSelectors';
import { layout } from '../../../../theme/layout';
import { spacing } from '../../../../theme/spacing';
import type { DomainFormControl } from '../../hooks/useDomainForm';

interface Props {
  control: DomainFormControl;
}

export const TagsField: FC<Props> = ({ control }) => {
  const tagsController = useController({ control, name: 'tags' });
  const inputController = useController({ control, name: 'tagInput' });
  const usedTags = useAppSelector(selectTagSegments).map(({ label }) => label);
  const [isFocused, setIsFocused] = useState(false);
  const tags = tagsController.field.value ?? [];
  const error =
    tagInputSchema.safeParse(inputController.field.value).error?.issues[0] ??
    tagsController.fieldState.error;

  /** Invalid text stays in the field, with its error. */
  const confirmTags = (text: string): void => {
    const result = tagInputSchema.safeParse(text);
    inputController.field.onChange(result.success ? '' : text);
    tagsController.field.onChange(union(tags, result.data));
  };

  return (
    <>
      <FieldFrame label="Tags" error={error?.message} isFocused={isFocused}>
        <View style={[layout.chipRow, styles.content]}>
          {tags.map(tag => (
            <Chip
              key={tag}
              label={`Remove tag ${tag}`}
              text={tag}
              trailingIcon="close"
              onPress={() => tagsController.field.onChange(without(tags, tag))}
            />
          ))}
          <AppTextInput
            ref={inputController.field.ref}
            label="Tags"
            placeholder="Add a tag"
            value={inputController.field.value}
            onChangeText={text =>
              TAG_SEPARATOR.test(text)
                ? confirmTags(text)
                : inputController.field.onChange(text)
            }
            onSubmitEditing={() => confirmTags(inputController.field.value)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior={
              inputController.field.value === '' ? 'blurAndSubmit' : 'submit'
            }
            style={styles.input}
          />
        </View>
      </FieldFrame>
      <Suggestions
        candidates={without(usedTags, ...tags)}
        query={inputController.field.value}
        onSelect={confirmTags}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.sm },
  input: { minWidth: '45%', paddingHorizontal: spacing.xs },
});
