import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { CitySheet } from '../../components/CitySheet';
import { Text } from '../../components/Text';
import { ControlFrame } from '../../components/form/Input';
import { Tappable } from '../../components/layout';
import { getCityName } from '../../lib/labels';
import { TOUCH_TARGET } from '../../theme';

/** Two optional cities. `onChange` gets the ends that changed. */
export function LaneFilter({ origin, destination, onChange }) {
  const { t } = useTranslation();
  const [openEnd, setOpenEnd] = useState(null);
  const renderEnd = (end, city, align) => {
    const text = city ? getCityName(city) : t(`market.anyCity.${end}`);
    return (
      <Tappable
        aria-label={`${t(`lane.${end}`)}: ${text}`}
        onPress={() => setOpenEnd(end)}
        style={styles.end}
      >
        <Text weight="medium" color={city ? 'ink' : 'secondary'} align={align} numberOfLines={1}>
          {text}
        </Text>
      </Tappable>
    );
  };
  return (
    <ControlFrame style={styles.frame}>
      {renderEnd('origin', origin, 'left')}
      <IconButton
        icon="swap-horizontal-outline"
        isPlain
        color="secondary"
        label={t('lane.swap')}
        onPress={() => onChange({ origin: destination, destination: origin })}
      />
      {renderEnd('destination', destination, 'right')}
      {openEnd && (
        <CitySheet
          title={t(`lane.${openEnd}`)}
          anyLabel={t('market.anywhere')}
          onSelect={(city) => onChange({ [openEnd]: city })}
          onClose={() => setOpenEnd(null)}
        />
      )}
    </ControlFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0 },
  end: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
