import { useTranslation } from 'react-i18next';
import { CONTAINER_SIZES } from '../../lib/loads';
import { ChoiceField } from './choiceFields';

/** Holds a container's length in feet. */
export function ContainerSizeField(props) {
  const { t } = useTranslation();
  const options = CONTAINER_SIZES.map((size) => ({ value: size, label: t('units.feet', { size }) }));
  return <ChoiceField label={t('loads.containerSize')} options={options} {...props} />;
}
