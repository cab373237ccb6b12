import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OrgLink } from '../../components/OrgLink';
import { Body, Footer, Screen } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { HeadlineCard } from '../../components/figures';
import { StatusTag } from '../../components/labels';
import { Card, Row } from '../../components/layout';
import { RowGroup, ValueRow } from '../../components/rows';
import { QueryView, Skeleton } from '../../components/states';
import { useContract, useContractAction } from '../../hooks/contracts';
import { formatLane } from '../../lib/labels';
import { formatMoney } from '../../lib/money';
import { useUser } from '../../session/sessionStore';
import { deriveContractStatus, formatValidity, getOtherOrg } from './contractFacts';

/** @typedef {import('../../api/generated/client').Contract} Contract */

/** `name` words the button, its question and its result. */
function ContractButton({ contract, action, name = action }) {
  const { t } = useTranslation();
  const mutation = useContractAction(contract.id, action);
  const isDestructive = action !== 'accept';
  const label = t(`contracts.${name}.label`);
  const question = {
    title: t(`contracts.${name}.question`, { amount: contract.ratePerContainer }),
    confirmLabel: label,
    isDestructive,
  };
  return (
    <Button
      flex={isDestructive ? 2 : 3}
      variant={isDestructive ? 'danger' : 'primary'}
      label={label}
      isPending={mutation.isPending}
      onPress={() => runMutation(mutation, { question, successMessage: t(`contracts.${name}.done`) })}
    />
  );
}

/** @param {{ contract: Contract }} props */
function ContractActions({ contract, navigation }) {
  const { t } = useTranslation();
  const { orgId } = useUser();
  const status = deriveContractStatus(contract);
  if (status !== 'proposed' && status !== 'active') return null;
  const isAnswerDue = status === 'proposed' && contract.proposerOrgId !== orgId;
  return (
    <Footer>
      <Row align="stretch">
        {isAnswerDue ? (
          <ContractButton contract={contract} action="decline" />
        ) : (
          <ContractButton contract={contract} action="end" name={status === 'active' ? 'end' : 'withdraw'} />
        )}
        {isAnswerDue && <ContractButton contract={contract} action="accept" />}
        {status === 'active' && contract.shipperOrgId === orgId && (
          <Button
            flex={3}
            label={t('contracts.book')}
            onPress={() => navigation.navigate('PostLoad', { contractId: contract.id })}
          />
        )}
      </Row>
    </Footer>
  );
}

export function ContractScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orgId } = useUser();
  const query = useContract(route.params?.contractId);
  return (
    <Screen title={t('contracts.detailTitle', { reference: query.data?.reference ?? '' })}>
      <QueryView query={query} skeleton={<Skeleton hasBanner cardCount={2} />}>
        {(contract) => (
          <>
            <Body onRefresh={query.refetch}>
              <HeadlineCard
                label={t('contracts.rate')}
                value={formatMoney(contract.ratePerContainer)}
                note={formatLane(contract)}
                tag={<StatusTag type="contract" status={deriveContractStatus(contract)} />}
              />
              <Card>
                <OrgLink org={getOtherOrg(contract, orgId)} />
              </Card>
              <RowGroup>
                <ValueRow
                  label={t('contracts.side')}
                  value={t(contract.shipperOrgId === orgId ? 'trips.shipper' : 'trips.provider')}
                />
                <ValueRow
                  label={t('loads.containerSize')}
                  value={t('units.feet', { size: contract.containerSize })}
                />
                <ValueRow label={t('contracts.validity')} value={formatValidity(contract)} />
                <ValueRow
                  label={t('contracts.use')}
                  value={t('wallet.tripCount', { count: contract.tripCount })}
                />
              </RowGroup>
              <Notice message={t('contracts.terms')} />
            </Body>
            <ContractActions contract={contract} navigation={navigation} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
