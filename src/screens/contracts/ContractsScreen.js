import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Lane } from '../../components/Lane';
import { OrgLabel } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Facts, StatusTag } from '../../components/labels';
import { Card, Column, Divider, Row } from '../../components/layout';
import { useContracts } from '../../hooks/contracts';
import { formatMoney } from '../../lib/money';
import { useUser } from '../../session/sessionStore';
import { deriveContractStatus, formatValidity, getOtherOrg } from './contractFacts';

export function ContractsScreen({ navigation }) {
  const { t } = useTranslation();
  const { orgId } = useUser();
  const renderContract = (contract) => (
    <Card onPress={() => navigation.navigate('Contract', { contractId: contract.id })}>
      <Row align="flex-start">
        <Lane origin={contract.origin} destination={contract.destination} />
        <Column align="flex-end" gap="xs">
          <Text variant="figure">{formatMoney(contract.ratePerContainer)}</Text>
          <Text variant="caption">{t('loads.perContainer')}</Text>
        </Column>
      </Row>
      <Facts
        items={[
          t('units.feet', { size: contract.containerSize }),
          formatValidity(contract),
          t('wallet.tripCount', { count: contract.tripCount }),
        ]}
      />
      <Divider />
      <Row justify="space-between">
        <OrgLabel org={getOtherOrg(contract, orgId)} />
        <StatusTag type="contract" status={deriveContractStatus(contract)} />
      </Row>
    </Card>
  );
  return (
    <Screen title={t('contracts.title')}>
      <PagedList
        query={useContracts()}
        renderItem={renderContract}
        empty={{
          icon: 'document-text-outline',
          title: t('contracts.emptyTitle'),
          message: t('contracts.emptyMessage'),
        }}
      />
      <Footer>
        <Button
          icon="add"
          label={t('contracts.proposeTitle')}
          onPress={() => navigation.navigate('ProposeContract')}
        />
      </Footer>
    </Screen>
  );
}
