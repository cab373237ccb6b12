import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { WithYard } from '../../components/WithYard';
import { runMutation } from '../../components/feedback';
import { Facts } from '../../components/labels';
import { Card } from '../../components/layout';
import { CardRow, ListRow, RowGroup, Section } from '../../components/rows';
import { pickFile, useImport, usePreviewImport, useShareTemplate } from '../../hooks/imports';
import { IMPORT_KINDS } from './importKinds';

function Guide({ kind }) {
  const { t } = useTranslation();
  const shareTemplate = useShareTemplate();
  const { required, optional } = IMPORT_KINDS[kind].buildExample();
  const example = { ...required, ...optional };
  const template = {
    fileName: `${kind}.csv`,
    text: `${Object.keys(example)}\r\n${Object.values(example)}\r\n`,
  };
  return (
    <>
      <Text color="secondary">{t(`imports.${kind}.guide`)}</Text>
      <Card gap="sm">
        <Text variant="label">{t('imports.requiredColumns')}</Text>
        <Facts items={Object.keys(required)} />
        {Object.keys(optional).length > 0 && (
          <>
            <Text variant="label">{t('common.optional')}</Text>
            <Facts items={Object.keys(optional)} />
          </>
        )}
      </Card>
      <CardRow
        icon="download-outline"
        title={t('imports.template')}
        onPress={() => runMutation(shareTemplate, { input: template })}
      />
    </>
  );
}

/** @typedef {{ report: import('../../api/generated/client').ImportReport }} Props */

/** @param {Props} props */
function Problems({ report: { problems, problemCount } }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="error" message={t('imports.problemCount', { count: problemCount })} />
      <RowGroup>
        {problems.map(({ row, column, value, code }) => (
          <ListRow
            key={`${row}-${column}`}
            title={[t('imports.row', { row }), column, value && `“${value}”`].filter(Boolean).join(' · ')}
            subtitle={describeError({ code })}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** @param {Props} props */
function Preview({ kind, report: { addedCount, skippedCount, ignoredColumns, samples } }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone={addedCount > 0 ? 'success' : 'info'}
        message={addedCount > 0 ? t('imports.ready', { count: addedCount }) : t('imports.nothingNew')}
      />
      {skippedCount > 0 && <Notice tone="neutral" message={t('imports.skipped', { count: skippedCount })} />}
      {ignoredColumns.length > 0 && (
        <Notice tone="warning" message={t('imports.ignored', { columns: ignoredColumns.join(', ') })} />
      )}
      {samples.length > 0 && (
        <Section title={t('imports.firstRows')}>
          {kind !== 'vehicles' && <Text variant="caption">{t('imports.dayFirst')}</Text>}
          <RowGroup>
            {samples.map((sample, index) => {
              const [title, ...facts] = IMPORT_KINDS[kind].describeRow(t, sample);
              return <ListRow key={index} title={title} subtitle={facts.filter(Boolean).join(' · ')} />;
            })}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function ImportSteps({ kind, yardId, navigation }) {
  const { t } = useTranslation();
  const preview = usePreviewImport({ kind, yardId });
  const commit = useImport({ kind, yardId });
  const { data: report, variables: file } = preview;
  const isReady = report?.problemCount === 0 && report.addedCount > 0;

  async function chooseFile() {
    const picked = await pickFile();
    if (picked) preview.mutate(picked);
  }

  async function importFile() {
    const successMessage = t('imports.done', { count: report.addedCount });
    if (await runMutation(commit, { input: file, successMessage })) navigation.goBack();
  }

  return (
    <>
      <Body>
        {file && <CardRow icon="document-text-outline" title={file.name} />}
        {preview.isError && <Notice tone="error" message={describeError(preview.error)} />}
        {report?.problemCount > 0 && <Problems report={report} />}
        {report?.problemCount === 0 ? <Preview kind={kind} report={report} /> : <Guide kind={kind} />}
      </Body>
      <Footer>
        {isReady && (
          <Button
            label={t('imports.confirm', { count: report.addedCount })}
            isPending={commit.isPending}
            onPress={importFile}
          />
        )}
        <Button
          variant={isReady ? 'secondary' : 'primary'}
          label={t(file ? 'imports.chooseAnother' : 'imports.choose')}
          isDisabled={commit.isPending}
          isPending={preview.isPending}
          onPress={chooseFile}
        />
      </Footer>
    </>
  );
}

function ImportScreen({ kind, navigation }) {
  const { t } = useTranslation();
  const renderSteps = (yard) => <ImportSteps kind={kind} yardId={yard?.id} navigation={navigation} />;
  return (
    <Screen title={t(`imports.${kind}.title`)}>
      {kind === 'stock' ? <WithYard>{renderSteps}</WithYard> : renderSteps()}
    </Screen>
  );
}

export function ImportStockScreen({ navigation }) {
  return <ImportScreen kind="stock" navigation={navigation} />;
}

export function ImportLoadsScreen({ navigation }) {
  return <ImportScreen kind="loads" navigation={navigation} />;
}

export function ImportVehiclesScreen({ navigation }) {
  return <ImportScreen kind="vehicles" navigation={navigation} />;
}
