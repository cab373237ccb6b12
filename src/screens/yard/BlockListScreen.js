import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { CardRow } from '../../components/rows';
import { useBlockMap } from '../../hooks/yards';
import { formatContainerNumber } from '../../lib/identifiers';
import { formatSlot, formatStay } from '../../lib/yard';

/** What the block's drawing shows, as a list in slot order for screen readers. */
export function BlockListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useBlockMap(route.params.blockId);
  const block = query.data?.block;
  const describeContainer = (container) =>
    [
      formatContainerNumber(container.number),
      container.shippingLine,
      formatStay(container),
      container.isHeld && t('container.onHold'),
      container.examination !== 'none' && t(`examination.${container.examination}`),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Screen
      title={block ? t('map.blockTitle', { name: block.name, size: block.containerSize }) : t('map.list')}
    >
      <PagedList
        query={{ ...query, items: query.data?.containers ?? [] }}
        renderItem={(container) => (
          <CardRow
            title={formatSlot({ ...container, block: block.name })}
            subtitle={describeContainer(container)}
            onPress={() => navigation.navigate('Container', { containerId: container.id })}
          />
        )}
        empty={{ icon: 'cube-outline', title: t('map.emptyBlock'), message: t('map.emptyBlockMessage') }}
      />
    </Screen>
  );
}
