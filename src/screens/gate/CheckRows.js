import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError } from '../../api/errors';
import { LinkButton } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { ContainerLabel, PlateLabel, Tag } from '../../components/labels';
import { Column, Row } from '../../components/layout';
import { RowGroup } from '../../components/rows';
import { useNow } from '../../hooks/time';
import { formatDuration, formatTime } from '../../lib/dates';
import { classifyArrival } from '../../lib/gate';
import { formatContainerNumber, formatPlate } from '../../lib/identifiers';
import { colors, spacing } from '../../theme';
import { TYPED_FIELDS } from './useGateReadings';

const ICONS = {
  plate: 'car-outline',
  container: 'cube-outline',
  face: 'person-circle-outline',
  arrival: 'time-outline',
};
const OUTCOME_TONES = { passed: 'success', mismatch: 'error', not_checked: 'warning' };

function CheckRow({ kind, trailing, footer, children }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-start" role="group" aria-label={t(`check.${kind}`)} style={styles.row}>
      <IconTile name={ICONS[kind]} size={44} />
      <Column gap="xs" isFlexible>
        <Row justify="space-between" isWrapping>
          <Column>
            <Text variant="caption">{t(`check.${kind}`)}</Text>
            {children}
          </Column>
          {trailing}
        </Row>
        {footer}
      </Column>
    </Row>
  );
}

/** The booked plate or container number, as people read it. Null for a face, and for a pickup of any empty. */
function formatBooked({ plate, containerNo }, kind) {
  if (kind === 'plate') return formatPlate(plate);
  return kind === 'container' && containerNo ? formatContainerNumber(containerNo) : null;
}

function Reading({ check: { kind, reading }, faceMatch, appointment }) {
  const { t } = useTranslation();
  if (reading)
    return kind === 'plate' ? (
      <PlateLabel plate={reading} />
    ) : (
      <ContainerLabel number={reading} variant="body" />
    );
  // Rounded down, so that a failing 79.6 never shows as the passing 80.
  if (kind === 'face' && faceMatch !== null)
    return <Text weight="bold">{t('check.faceMatch', { percent: Math.floor(faceMatch * 100 + 1e-9) })}</Text>;
  return <Text color="secondary">{formatBooked(appointment, kind) ?? '—'}</Text>;
}

function describeProblem(t, { kind, outcome }, entry, appointment) {
  if (entry?.error) return describeError(entry.error);
  if (entry?.issue) return t(`scan.issue.${entry.issue}`);
  if (kind === 'face') return appointment.isFaceEnrolled ? null : t('scan.issue.not_enrolled');
  if (outcome !== 'mismatch') return null;
  const value = formatBooked(appointment, kind);
  return value ? t('check.expected', { value }) : t('check.expectedEmpty');
}

function ScanRow({ check, faceMatch, appointment, readings, onType }) {
  const { t } = useTranslation();
  const { kind, outcome, isTyped } = check;
  const entry = readings.entries[kind];
  const problem = describeProblem(t, check, entry, appointment);
  const canScan = readings.scanTypes.includes(kind) && !readings.pendingType;
  const tag = (
    <Tag
      tone={entry || !canScan ? OUTCOME_TONES[outcome] : 'neutral'}
      label={t(`check.outcome.${outcome}`)}
    />
  );
  const footer = (
    <>
      {problem && (
        <Text variant="caption" weight="medium" color={outcome === 'mismatch' ? 'error' : 'warning'}>
          {problem}
        </Text>
      )}
      {canScan && outcome !== 'passed' && (
        <Row gap="xl" isWrapping>
          <LinkButton
            label={t(entry?.scanId ? 'scan.retake' : 'camera.takePhoto')}
            onPress={() => readings.setCameraType(kind)}
          />
          {kind in TYPED_FIELDS && (
            <LinkButton label={t(isTyped ? 'scan.retype' : 'scan.type')} onPress={() => onType(kind)} />
          )}
        </Row>
      )}
    </>
  );
  const spinner = <ActivityIndicator color={colors.secondary} aria-label={t('scan.reading')} />;
  return (
    <CheckRow kind={kind} trailing={readings.pendingType === kind ? spinner : tag} footer={footer}>
      <Reading appointment={appointment} check={check} faceMatch={faceMatch} />
    </CheckRow>
  );
}

function ArrivalRow({ check, appointment }) {
  const { t } = useTranslation();
  const now = useNow();
  const timing = check.outcome === 'passed' ? 'onTime' : classifyArrival(appointment, now);
  const duration = formatDuration(Math.abs(dayjs(now).diff(appointment.slotStart)));
  // The server's clock can put a truck outside a window that this phone's clock puts it inside.
  const key = check.outcome !== 'passed' && timing === 'onTime' ? 'outside' : timing;
  return (
    <CheckRow
      kind="arrival"
      trailing={<Tag tone={OUTCOME_TONES[check.outcome]} label={t(`check.timing.${key}`, { duration })} />}
    >
      <Text weight="bold">{formatTime(now)}</Text>
    </CheckRow>
  );
}

/** @param {{ result: import('../../api/generated/client').GateChecks }} props */
export function CheckRows({ result: { checks, faceMatch }, appointment, readings, onType }) {
  // A walk-in's slot is the moment that it was recorded, so being on time says nothing.
  const isShown = ({ kind, outcome }) =>
    kind in ICONS && !(kind === 'arrival' && outcome === 'passed' && !appointment.orgId);
  return (
    <RowGroup>
      {checks
        .filter(isShown)
        .map((check) =>
          check.kind === 'arrival' ? (
            <ArrivalRow key={check.kind} check={check} appointment={appointment} />
          ) : (
            <ScanRow
              key={check.kind}
              check={check}
              faceMatch={faceMatch}
              appointment={appointment}
              readings={readings}
              onType={onType}
            />
          ),
        )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
