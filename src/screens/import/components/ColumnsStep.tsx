import { useState } from 'react';
import type { FC } from 'react';
import { CurrencyField } from '../../../components/forms/CurrencyField';
import { RegistrarField } from '../../../components/forms/RegistrarField';
import { BottomBar } from '../../../components/layout/BottomBar';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { AsyncButton } from '../../../components/ui/AsyncButton';
import { Card } from '../../../components/ui/Card';
import { useImportPreview } from '../../../hooks/useImportPreview';
import { useAppSelector } from '../../../state/hooks';
import { selectRegistrarNames } from '../../../state/selectors/domainSelectors';
import { waitForPaint } from '../../../utils/waitForPaint';
import { useColumnChoices } from '../hooks/useColumnChoices';
import { MappingCard } from './MappingCard';
import { ParseStatus } from './ParseStatus';
import type { Spreadsheet } from './SourceStep';

interface Props extends Spreadsheet {
  onImported: () => void;
}

export const ColumnsStep: FC<Props> = ({ sourceName, table, onImported }) => {
  const openPreview = useImportPreview();
  const usedRegistrars = useAppSelector(selectRegistrarNames);
  const { options, result, applyChoices } = useColumnChoices(table);
  // Applied on Continue, so that a keystroke does not read the table again.
  const [defaultRegistrar, setDefaultRegistrar] = useState('');

  const continueToPreview = async (): Promise<void> => {
    await waitForPaint();
    const parsed =
      defaultRegistrar === (options.defaultRegistrar ?? '')
        ? result
        : await applyChoices({ defaultRegistrar });
    if (parsed.kind === 'parsed') {
      openPreview({
        sourceName,
        parsed,
        overwritePolicy: 'update',
        onImported,
      });
    }
  };

  // Most registrars' files do not name the registrar, so then this card comes first.
  const hasRegistrarColumn = result.mapping.registrar !== undefined;
  const defaultsCard = (
    <Card title="For rows that have none">
      <RegistrarField
        value={defaultRegistrar}
        usedRegistrars={usedRegistrars}
        onChange={setDefaultRegistrar}
      />
      <CurrencyField
        value={options.defaultCurrency}
        onChange={defaultCurrency => applyChoices({ defaultCurrency })}
      />
    </Card>
  );

  return (
    <>
      <ScrollContent>
        <ParseStatus
          outcome={result}
          choices={options}
          onChoose={applyChoices}
        />
        {!hasRegistrarColumn && defaultsCard}
        <MappingCard
          columns={result.columns}
          mapping={result.mapping}
          onChange={mapping => applyChoices({ mapping })}
        />
        {hasRegistrarColumn && defaultsCard}
      </ScrollContent>
      <BottomBar>
        <AsyncButton
          label="Continue"
          disabled={result.kind !== 'parsed'}
          onPress={continueToPreview}
        />
      </BottomBar>
    </>
  );
};
