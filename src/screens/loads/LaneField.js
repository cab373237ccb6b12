import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { CitySheet } from '../../components/CitySheet';
import { getRegionName, LaneMark } from '../../components/Lane';
import { Text } from '../../components/Text';
import { Field } from '../../components/form/Input';
import { useField } from '../../components/form/useField';
import { Card, Column, Divider, Row, Tappable } from '../../components/layout';
import { getCityName } from '../../lib/labels';
import { colors, spacing, TOUCH_TARGET } from '../../theme';

/** Holds the cities `origin` and `destination`. */
export function LaneField({ form }) {
  const { t } = useTranslation();
  const fields = {
    origin: useField({ form, name: 'origin' }),
    destination: useField({ form, name: 'destination' }),
  };
  const [openEnd, setOpenEnd] = useState(null);
  const error = fields.origin.error ?? fields.destination.error;

  function swapEnds() {
    fields.origin.onChange(fields.destination.value);
    fields.destination.onChange(fields.origin.value);
  }

  function renderEnd(end) {
    const city = fields[end].value;
    return (
      <Tappable
        aria-label={city ? `${t(`lane.${end}`)}: ${getCityName(city)}` : t(`lane.${end}`)}
        onPress={() => setOpenEnd(end)}
        style={styles.end}
      >
        <LaneMark isDestination={end === 'destination'} />
        <Text
          variant={city ? 'heading' : 'body'}
          color={city ? 'ink' : 'secondary'}
          numberOfLines={1}
          isFlexible
        >
          {city ? getCityName(city) : t(`lane.${end}`)}{' '}
          <Text variant="caption">{city && getRegionName(city)}</Text>
        </Text>
      </Tappable>
    );
  }

  return (
    <Field error={error}>
      <Card style={[styles.card, error && styles.invalid]}>
        <Row>
          <Column isFlexible>
            {renderEnd('origin')}
            <Divider />
            {renderEnd('destination')}
          </Column>
          <IconButton
            icon="swap-vertical-outline"
            isPlain
            color="secondary"
            label={t('lane.swap')}
            onPress={swapEnds}
          />
        </Row>
      </Card>
      {openEnd && (
        <CitySheet
          title={t(`lane.${openEnd}`)}
          onSelect={fields[openEnd].onChange}
          onClose={() => setOpenEnd(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingRight: spacing.xs },
  invalid: { borderColor: colors.error },
  end: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
