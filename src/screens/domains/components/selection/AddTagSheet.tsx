import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { Suggestions } from '../../../../components/forms/Suggestions';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import { useCurrentOverlay } from '../../../../components/modals/overlayContext';
import { AsyncButton } from '../../../../components/ui/AsyncButton';
import {
  createAddTagsEdit,
  exceedsTagLimit,
} from '../../../../rules/domainEdits';
import { tagInputSchema } from '../../../../rules/domainForm';
import { TAG_COUNT_MESSAGE } from '../../../../rules/domainSchema';
import { useAppSelector } from '../../../../state/hooks';
import { selectTagSegments } from '../../../../state/selectors/domainSelectors';
import type { Domain } from '../../../../types/domain';
import { describeDomains } from '../../describeDomains';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';

interface Props {
  domains: Domain[];
}

const resolver = zodResolver(
  z.object({
    tags: tagInputSchema.refine(tags => tags.length > 0, 'Enter a tag'),
  }),
);

export const AddTagSheet: FC<Props> = ({ domains }) => {
  const { closeOverlay } = useCurrentOverlay();
  const applyEdit = useUndoableEdit();
  const usedTags = useAppSelector(selectTagSegments);
  const { control, handleSubmit, setError, setValue, watch } = useForm({
    resolver,
    defaultValues: { tags: '' },
  });
  const subject = describeDomains(domains);

  const addTags = handleSubmit(async ({ tags }) => {
    if (domains.some(domain => exceedsTagLimit(domain, tags))) {
      setError('tags', { message: TAG_COUNT_MESSAGE });
      return;
    }
    if (
      await applyEdit(domains, createAddTagsEdit(tags), `Tagged ${subject}`)
    ) {
      closeOverlay();
    }
  });

  return (
    <BottomSheet
      title="Add a tag"
      subtitle={subject}
      footer={<AsyncButton label="Add tag" onPress={addTags} />}
    >
      <FormTextField
        control={control}
        name="tags"
        label="Tag"
        placeholder="Client or project"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Suggestions
        candidates={usedTags.map(({ label }) => label)}
        query={watch('tags')}
        onSelect={tag => setValue('tags', tag, { shouldValidate: true })}
      />
    </BottomSheet>
  );
};
