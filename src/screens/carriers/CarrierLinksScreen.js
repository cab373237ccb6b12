import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CarrierSheet } from '../../components/CarrierSheet';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen } from '../../components/Screen';
import { CardRow } from '../../components/rows';
import { useCarrierLinks } from '../../hooks/carrierLinks';
import { formatAge } from '../../lib/dates';
import { LinkHealthTag } from './LinkHealthTag';

export function CarrierLinksScreen({ navigation }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const renderLink = (link) => (
    <CardRow
      icon="boat-outline"
      title={link.carrier.name}
      subtitle={[t(`linkKind.${link.kind}`), link.lastSuccessAt && formatAge(link.lastSuccessAt)]
        .filter(Boolean)
        .join(' · ')}
      trailing={<LinkHealthTag link={link} />}
      onPress={() => navigation.navigate('CarrierLink', { linkId: link.id })}
    />
  );
  return (
    <Screen title={t('admin.tools.CarrierLinks')}>
      <PagedList
        query={useCarrierLinks()}
        renderItem={renderLink}
        empty={{
          icon: 'git-network-outline',
          title: t('carrierLinks.emptyTitle'),
          message: t('carrierLinks.emptyMessage'),
        }}
      />
      <Footer>
        <Button icon="add" label={t('carrierLinks.add')} onPress={() => setIsChoosing(true)} />
      </Footer>
      {isChoosing && (
        <CarrierSheet
          onSelect={({ id }) => navigation.navigate('CarrierLinkForm', { carrierId: id })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}
