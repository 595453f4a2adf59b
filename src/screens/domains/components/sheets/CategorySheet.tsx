import type { FC } from 'react';
import { MenuSheet } from '../../../../components/modals/MenuSheet';
import { CATEGORY_APPEARANCE } from '../../../../theme/domainAppearance';
import { CATEGORIES } from '../../../../types/domain';
import type { Category } from '../../../../types/domain';

interface Props {
  value?: Category;
  onSelect: (category: Category) => void;
}

export const CategorySheet: FC<Props> = ({ value, onSelect }) => (
  <MenuSheet
    title="Category"
    items={CATEGORIES.map(category => ({
      ...CATEGORY_APPEARANCE[category],
      title: category,
      isSelected: category === value,
      onPress: () => onSelect(category),
    }))}
  />
);
