import type { FC } from 'react';
import { MenuSheet } from '../../../../components/modals/MenuSheet';
import type { MenuItem } from '../../../../components/modals/MenuSheet';
import { useOverlays } from '../../../../components/modals/overlayContext';
import { SearchableMenuSheet } from '../../../../components/modals/SearchableMenuSheet';
import { createRemoveTagEdit } from '../../../../rules/domainEdits';
import { countByTag } from '../../../../rules/list/segments';
import type { Domain } from '../../../../types/domain';
import { formatInteger } from '../../../../utils/formatNumber';
import { describeDomains } from '../../describeDomains';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { CategorySheet } from '../sheets/CategorySheet';
import { AddTagSheet } from './AddTagSheet';

interface Props {
  domains: Domain[];
}

export const BulkEditSheet: FC<Props> = ({ domains }) => {
  const { openOverlay } = useOverlays();
  const applyEdit = useUndoableEdit();
  const subject = describeDomains(domains);

  const chooseCategory = (): void => {
    openOverlay(
      <CategorySheet
        onSelect={category =>
          applyEdit(
            domains,
            () => ({ category }),
            `Moved ${subject} to ${category}`,
          )
        }
      />,
    );
  };

  const chooseTagToRemove = (): void => {
    const items = countByTag(domains).map(({ label: tag, count }) => ({
      title: tag,
      value: formatInteger(count),
      onPress: () =>
        applyEdit(
          domains,
          createRemoveTagEdit(tag),
          `Removed the tag “${tag}”`,
        ),
    }));
    openOverlay(
      <SearchableMenuSheet
        title="Remove a tag"
        searchLabel="Search tags"
        items={items}
      />,
    );
  };

  const chooseFlagValue = (
    field: 'autoRenew' | 'willRenew',
    title: string,
  ): void => {
    const items = [true, false].map((value): MenuItem => ({
      icon: value ? 'checkmark' : 'close',
      accent: value ? 'primary' : 'neutral',
      title: value ? 'Turn on' : 'Turn off',
      onPress: () =>
        applyEdit(
          domains,
          () => ({ [field]: value }),
          `${title} is ${value ? 'on' : 'off'} for ${subject}`,
        ),
    }));
    openOverlay(<MenuSheet title={title} subtitle={subject} items={items} />);
  };

  return (
    <MenuSheet
      title="Edit"
      subtitle={subject}
      items={[
        {
          title: 'Set category',
          icon: 'folder-open',
          accent: 'violet',
          onPress: chooseCategory,
        },
        {
          title: 'Add a tag',
          icon: 'pricetag',
          accent: 'cyan',
          onPress: () => openOverlay(<AddTagSheet domains={domains} />),
        },
        {
          title: 'Remove a tag',
          icon: 'pricetag-outline',
          accent: 'cyan',
          disabled: domains.every(({ tags }) => tags.length === 0),
          onPress: chooseTagToRemove,
        },
        {
          title: 'Set auto-renew',
          icon: 'sync',
          accent: 'blue',
          onPress: () => chooseFlagValue('autoRenew', 'Auto-renew'),
        },
        {
          title: 'Set plan to renew',
          icon: 'notifications',
          onPress: () => chooseFlagValue('willRenew', 'Plan to renew'),
        },
      ]}
    />
  );
};
