import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/form/FormBody';
import { CityField } from '../../components/form/choiceFields';
import { useApiForm } from '../../components/form/useApiForm';

/** Asks for `{ origin, destination }`. With `allowsAnywhere`, the destination may be null. */
export function LaneSheet({ origin = null, allowsAnywhere, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({ defaultValues: { origin, destination: null }, onSubmit, onSuccess: onClose });
  return (
    <Sheet title={t('savedLanes.add')} onClose={onClose}>
      <CityField form={form} name="origin" label={t('lane.origin')} />
      <CityField
        form={form}
        name="destination"
        label={t('lane.destination')}
        isOptional={allowsAnywhere}
        anyLabel={allowsAnywhere ? t('market.anywhere') : undefined}
        findError={(city) =>
          city.id === form.getValues('origin')?.id ? 'same_origin_and_destination' : null
        }
      />
      <SubmitButton form={form} label={t('common.add')} />
    </Sheet>
  );
}
