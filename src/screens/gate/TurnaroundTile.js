import { useTranslation } from 'react-i18next';
import { FigureTile } from '../../components/figures';
import { formatDuration } from '../../lib/dates';

/** @param {{ summary?: import('../../api/generated/client').GateSummary }} props */
export function TurnaroundTile({ summary, onPress }) {
  const { t } = useTranslation();
  const seconds = summary?.medianTurnaroundSeconds;
  return (
    <FigureTile
      label={t('gateLog.typicalTurnaround')}
      icon="timer-outline"
      value={Number.isFinite(seconds) ? formatDuration(seconds * 1000) : '—'}
      note={t('gateLog.period')}
      onPress={onPress}
    />
  );
}
