import type { ComponentProps, FC } from 'react';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { BottomSheet } from './BottomSheet';
import { useCurrentOverlay } from './overlayContext';

export type MenuItem = ComponentProps<typeof ListRow>;

interface Props {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

/** A row that closes its sheet when pressed. */
export const MenuRow: FC<MenuItem> = ({ onPress, ...rowProps }) => {
  const { closeOverlay } = useCurrentOverlay();
  const handlePress = (): void => {
    closeOverlay();
    onPress();
  };
  return <ListRow {...rowProps} onPress={handlePress} />;
};

export const MenuSheet: FC<Props> = ({ title, subtitle, items }) => (
  <BottomSheet title={title} subtitle={subtitle}>
    <RowGroup>
      {items.map(item => (
        <MenuRow key={item.title} {...item} />
      ))}
    </RowGroup>
  </BottomSheet>
);
