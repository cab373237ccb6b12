import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Chip } from '../../components/choices';
import { showSuccess } from '../../components/feedback';
import { DateField } from '../../components/form/DateField';
import { FormBody } from '../../components/form/FormBody';
import { Field } from '../../components/form/Input';
import { VehicleField, WithVehicles } from '../../components/form/VehicleField';
import { CityField } from '../../components/form/choiceFields';
import { AmountField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useField } from '../../components/form/useField';
import { Row } from '../../components/layout';
import { QueryView } from '../../components/states';
import { useCreateFleetPost, useOwnFleetPosts } from '../../hooks/matches';
import { toIndiaDate } from '../../lib/dates';
import { formatLane } from '../../lib/labels';
import { parseAmount } from '../../lib/money';
import { LaneSheet } from './LaneSheet';

const MAX_LANE_COUNT = 10;

function LanesField({ form }) {
  const { t } = useTranslation();
  const { value: lanes, onChange, error } = useField({ form, name: 'lanes', isOptional: true });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={t('fleetPosts.lanes')} hint={t('fleetPosts.lanesHint')} error={error}>
      <Row isWrapping>
        {lanes.map((lane, index) => (
          <Chip
            key={index}
            label={formatLane(lane)}
            icon="close"
            isSelected
            onPress={() => onChange(lanes.filter((other) => other !== lane))}
          />
        ))}
        {lanes.length < MAX_LANE_COUNT && (
          <Chip label={t('savedLanes.add')} icon="add" onPress={() => setIsOpen(true)} />
        )}
      </Row>
      {isOpen && (
        <LaneSheet
          origin={form.getValues('city')}
          onSubmit={async (lane) => onChange([...lanes, lane])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** The vehicle to post first: one that is not on the market, and preferably free. */
function suggestVehicleToPost(vehicles, posts) {
  const isPosted = ({ id }) => posts.some((post) => post.vehicleId === id && post.status === 'available');
  const unposted = vehicles.filter((vehicle) => !isPosted(vehicle));
  return unposted.find((vehicle) => !vehicle.isBusy) ?? unposted[0];
}

function FleetPostForm({ vehicles, posts, navigation }) {
  const { t } = useTranslation();
  const createPost = useCreateFleetPost();
  const form = useApiForm({
    defaultValues: {
      vehicleId: suggestVehicleToPost(vehicles, posts)?.id ?? null,
      city: null,
      availableFrom: toIndiaDate(),
      lanes: [],
      askingRatePerKm: '',
    },
    fieldNames: { cityId: 'city' },
    onSubmit: ({ city, lanes, askingRatePerKm, ...values }) =>
      createPost.mutateAsync({
        ...values,
        cityId: city.id,
        askingRatePerKm: parseAmount(askingRatePerKm),
        lanes: lanes.map(({ origin, destination }) => ({
          originCityId: origin.id,
          destinationCityId: destination.id,
        })),
      }),
    onSuccess({ id }) {
      showSuccess(t('fleetPosts.posted'));
      navigation.replace('FleetPost', { postId: id });
    },
  });
  return (
    <FormBody form={form} submitLabel={t('shortcuts.PostFleet')}>
      <VehicleField form={form} vehicles={vehicles} />
      <CityField form={form} name="city" label={t('fleetPosts.city')} />
      <DateField
        form={form}
        name="availableFrom"
        label={t('fleetPosts.availableFrom')}
        minDate={toIndiaDate()}
      />
      <LanesField form={form} />
      <AmountField
        form={form}
        name="askingRatePerKm"
        label={t('fleetPosts.rate')}
        hint={t('fleetPosts.rateHint')}
        isPositive
        isOptional
      />
    </FormBody>
  );
}

export function PostFleetScreen({ navigation }) {
  const { t } = useTranslation();
  const posts = useOwnFleetPosts();
  return (
    <Screen title={t('fleetPosts.postTitle')}>
      <QueryView query={posts} isFreshRequired>
        {() => (
          <WithVehicles>
            {(vehicles) => <FleetPostForm vehicles={vehicles} posts={posts.items} navigation={navigation} />}
          </WithVehicles>
        )}
      </QueryView>
    </Screen>
  );
}
