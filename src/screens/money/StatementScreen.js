import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { ChipGroup } from '../../components/choices';
import { DateField } from '../../components/form/DateField';
import { useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { useShareStatement } from '../../hooks/money';
import { toIndiaDate } from '../../lib/dates';
import { listStatementPeriods } from '../../lib/invoices';

export function StatementScreen() {
  const { t } = useTranslation();
  const shareStatement = useShareStatement();
  const periods = listStatementPeriods(toIndiaDate());
  const form = useApiForm({ defaultValues: periods.thisMonth, onSubmit: shareStatement.mutateAsync });
  const { from, to } = form.watch();
  return (
    <Screen title={t('statement.title')}>
      <Body>
        <ChipGroup
          label={t('statement.period')}
          options={Object.keys(periods).map((value) => ({ value, label: t(`statement.${value}`) }))}
          value={Object.keys(periods).find((name) => periods[name].from === from && periods[name].to === to)}
          onChange={(name) => form.reset(periods[name])}
        />
        <Row gap="md" align="flex-start">
          <DateField form={form} name="from" label={t('statement.from')} maxDate={to} isFlexible />
          <DateField form={form} name="to" label={t('statement.to')} minDate={from} isFlexible />
        </Row>
        <Notice tone="neutral" icon="grid-outline" message={t('statement.contents')} />
      </Body>
      <Footer>
        {form.errorMessage && <Notice tone="error" message={form.errorMessage} />}
        <Button
          icon="share-outline"
          label={t('statement.share')}
          isPending={form.isPending}
          onPress={form.submit}
        />
      </Footer>
    </Screen>
  );
}
