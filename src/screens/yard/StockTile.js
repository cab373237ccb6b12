import { useTranslation } from 'react-i18next';
import { FigureTile } from '../../components/figures';
import { formatNumber } from '../../lib/money';
import { toPercent } from '../../lib/yard';

export function StockTile({ teu, capacityTeu, onPress }) {
  const { t } = useTranslation();
  return (
    <FigureTile
      label={t('insights.inYard')}
      icon="layers-outline"
      value={formatNumber(teu)}
      note={t('insights.teuFull', { percent: toPercent(teu, capacityTeu) })}
      onPress={onPress}
    />
  );
}
