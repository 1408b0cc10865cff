import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CurrencyField,
  EmptyState,
  ListRow,
  Notice,
  Section,
  SelectField,
  SkeletonList,
} from '../../../../components';
import { getErrorMessage } from '../../../../hooks';
import { useWorkspace } from '../../../../services';
import { FileSummaryCard } from '../preview/FileSummaryCard';
import { MappingSheet } from '../preview/MappingSheet';
import { QuestionCard } from '../preview/QuestionCard';
import { SkippedRowsLink } from '../SkippedRowsLink';
import { StatementRow } from '../StatementRow';

function FileError({ error, onChooseColumns, onRetry }) {
  const { t } = useTranslation('imports');
  const message = getErrorMessage(error);
  if (error.params?.table) {
    const action = { label: t('mapping.choose'), onPress: onChooseColumns };
    return (
      <EmptyState
        icon={FileSearch}
        title={t('preview.needsColumns')}
        message={message}
        action={action}
      />
    );
  }
  // Sending the same file again helps only when the fault was not in the file.
  const isFileFault = error.reason?.startsWith('imports.');
  const action = isFileFault ? undefined : { label: t('common:actions.retry'), onPress: onRetry };
  return (
    <EmptyState
      role="alert"
      icon={FileX}
      tone="expense"
      title={t('preview.failed')}
      message={message}
      action={action}
    />
  );
}

function PreviewDetails({ preview, options, reload, onAdjust }) {
  const { t } = useTranslation('imports');
  const { baseCurrency } = useWorkspace();
  const { table, sampleRows, skippedRows, usesDefaultCurrency } = preview;
  return (
    <>
      {sampleRows.length === 0 && <Notice tone="warning" message={t('preview.noRows')} />}
      <Card variant="list">
        <SkippedRowsLink rows={skippedRows} />
        <ListRow
          icon={SlidersHorizontal}
          title={t('mapping.title')}
          subtitle={t('mapping.hint')}
          onPress={onAdjust}
        />
      </Card>
      {table?.tableNames.length > 1 && (
        <SelectField
          label={t('preview.table')}
          options={table.tableNames.map((label, value) => ({ value, label }))}
          value={table.tableIndex}
          onChange={(tableIndex) => reload({ importMapping: { tableIndex } })}
        />
      )}
      {usesDefaultCurrency && (
        <CurrencyField
          label={t('preview.currency')}
          value={options.currency ?? baseCurrency}
          onChange={(currency) => reload({ currency })}
        />
      )}
      {sampleRows.length > 0 && (
        <Section title={t('preview.firstRows')}>
          <Card variant="list">
            {sampleRows.map((row, index) => (
              <StatementRow key={index} row={row} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function PreviewStep({ file, preview, options, error, isLoading, reload }) {
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const openMapping = () => setIsMappingOpen(true);
  const changeMapping = (changes) =>
    reload({ importMapping: { ...options.importMapping, ...changes } });

  function renderContent() {
    if (error)
      return <FileError error={error} onChooseColumns={openMapping} onRetry={() => reload()} />;
    if (!preview) return <SkeletonList rowCount={6} />;
    const [ambiguity] = preview.ambiguities;
    return (
      <>
        <FileSummaryCard fileName={file.name} preview={preview} />
        {ambiguity ? (
          <QuestionCard
            ambiguity={ambiguity}
            table={preview.table}
            disabled={isLoading}
            onAnswer={(answer) => changeMapping({ [ambiguity.field]: answer })}
          />
        ) : (
          <PreviewDetails
            preview={preview}
            options={options}
            reload={reload}
            onAdjust={openMapping}
          />
        )}
      </>
    );
  }

  return (
    <>
      {renderContent()}
      <MappingSheet
        isOpen={isMappingOpen}
        table={error?.params?.table ?? preview?.table}
        conventions={preview?.conventions}
        onApply={changeMapping}
        onClose={() => setIsMappingOpen(false)}
      />
    </>
  );
}
