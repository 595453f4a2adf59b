import { memo } from 'react';
import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { SelectField } from '../../../../components/forms/SelectField';
import { useOverlays } from '../../../../components/modals/overlayContext';
import { Card } from '../../../../components/ui/Card';
import { IconCircle } from '../../../../components/ui/IconCircle';
import { DEFAULT_FIELDS } from '../../../../rules/domainFields';
import { CATEGORY_APPEARANCE } from '../../../../theme/domainAppearance';
import type { DomainFormControl } from '../../hooks/useDomainForm';
import { CategorySheet } from '../sheets/CategorySheet';
import { TagsField } from './TagsField';

interface Props {
  control: DomainFormControl;
}

const CategoryField: FC<Props> = ({ control }) => {
  const { openOverlay } = useOverlays();
  const { value = DEFAULT_FIELDS.category, onChange } = useController({
    control,
    name: 'category',
  }).field;
  return (
    <SelectField
      label="Category"
      value={value}
      leading={<IconCircle {...CATEGORY_APPEARANCE[value]} size={28} />}
      onPress={() =>
        openOverlay(<CategorySheet value={value} onSelect={onChange} />)
      }
    />
  );
};

export const DetailFields = memo<Props>(({ control }) => (
  <Card title="Details">
    <CategoryField control={control} />
    <TagsField control={control} />
    <FormTextField
      control={control}
      name="notes"
      label="Notes"
      placeholder="Anything to remember"
      autoCapitalize="sentences"
      multiline
    />
  </Card>
));
