import omitBy from 'lodash/omitBy';
import partition from 'lodash/partition';
import type { FC } from 'react';
import { MenuSheet } from '../../../components/modals/MenuSheet';
import { useOverlays } from '../../../components/modals/overlayContext';
import { SearchableMenuSheet } from '../../../components/modals/SearchableMenuSheet';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import {
  isRequiredField,
  FIELD_LABELS,
  FIELDS,
} from '../../../rules/domainFields';
import type {
  ColumnMapping,
  CsvColumn,
  ImportField,
} from '../../../types/import';

interface Props {
  columns: CsvColumn[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

const SAMPLE_COUNT = 2;

const formatSamples = ({ samples }: CsvColumn): string =>
  samples.slice(0, SAMPLE_COUNT).join(' · ') || 'Empty';

export const MappingCard: FC<Props> = ({ columns, mapping, onChange }) => {
  const { openOverlay } = useOverlays();
  const [listedFields, unmappedFields] = partition(
    FIELDS,
    field => mapping[field] !== undefined || isRequiredField(field),
  );

  /** Maps `columnIndex` to `field`, and unmaps any other field that used it. */
  const assignColumn = (
    field: ImportField,
    columnIndex: number | undefined,
  ): void => {
    const otherFields = omitBy(
      mapping,
      (index, key) => key === field || index === columnIndex,
    );
    onChange(
      columnIndex === undefined
        ? otherFields
        : { ...otherFields, [field]: columnIndex },
    );
  };

  const chooseColumn = (field: ImportField): void => {
    const items = [
      {
        title: 'Don’t import',
        isSelected: mapping[field] === undefined,
        onPress: () => assignColumn(field, undefined),
      },
      ...columns.map((column, index) => ({
        title: column.label,
        subtitle: formatSamples(column),
        isSelected: mapping[field] === index,
        onPress: () => assignColumn(field, index),
      })),
    ];
    openOverlay(
      <SearchableMenuSheet
        title={FIELD_LABELS[field]}
        searchLabel="Search columns"
        items={items}
      />,
    );
  };

  const chooseField = (): void => {
    const items = unmappedFields.map(field => ({
      title: FIELD_LABELS[field],
      onPress: () => chooseColumn(field),
    }));
    openOverlay(<MenuSheet title="Import another field" items={items} />);
  };

  return (
    <Card
      title="Columns"
      note={`${Object.keys(mapping).length} of ${columns.length} imported`}
    >
      <RowGroup>
        {listedFields.map(field => {
          const columnIndex = mapping[field];
          const column =
            columnIndex === undefined ? undefined : columns[columnIndex];
          return (
            <ListRow
              key={field}
              icon={column ? 'checkmark' : 'help'}
              accent={column ? 'primary' : 'amber'}
              title={FIELD_LABELS[field]}
              subtitle={
                column
                  ? `From “${column.label}”\n${formatSamples(column)}`
                  : 'Choose a column'
              }
              hasChevron
              onPress={() => chooseColumn(field)}
            />
          );
        })}
        {unmappedFields.length > 0 && (
          <ListRow
            icon="add"
            accent="neutral"
            title="Import another field"
            hasChevron
            onPress={chooseField}
          />
        )}
      </RowGroup>
    </Card>
  );
};
