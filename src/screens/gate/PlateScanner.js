import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/layout';
import { useScanPhoto } from '../../hooks/gate';
import { AppointmentCard } from './AppointmentCard';
import { ScanSheet } from './ScanSheet';
import { openNextStep } from './openNextStep';

/** The Gate tab's footer: reads a plate and opens its appointment, or a walk-in when it has none. */
export function PlateScanner({ yardId, onType, navigation }) {
  const { t } = useTranslation();
  const scan = useScanPhoto();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const listMatches = (result) =>
    result?.appointments.filter((appointment) => appointment.yardId === yardId) ?? [];

  function followScan(result) {
    const matches = listMatches(result);
    if (matches.length === 1) openNextStep(navigation, matches[0], result.id);
    if (matches.length === 0 && !result.issue)
      navigation.navigate('WalkIn', { plate: result.candidates[0], plateScanId: result.id });
  }

  function scanPlate(uri) {
    setIsCameraOpen(false);
    scan.mutate({ scanType: 'plate', uri }, { onSuccess: followScan });
  }

  function startTyping() {
    setIsCameraOpen(false);
    onType();
  }

  function selectMatch(appointment) {
    openNextStep(navigation, appointment, scan.data.id);
    scan.reset();
  }

  const problem = scan.isError
    ? describeError(scan.error)
    : scan.data?.issue && t(`gate.plateIssue.${scan.data.issue}`);
  return (
    <Footer isInTab>
      {problem && (
        <Notice
          tone="warning"
          message={problem}
          action={{ label: t('common.dismiss'), onPress: scan.reset }}
        />
      )}
      <Row align="stretch">
        <Button
          flex={2}
          variant="secondary"
          label={t('gate.walkIn')}
          onPress={() => navigation.navigate('WalkIn')}
        />
        <Button
          flex={3}
          icon="scan-outline"
          label={t(problem ? 'scan.retake' : 'gate.scanPlate')}
          isPending={scan.isPending}
          onPress={() => setIsCameraOpen(true)}
        />
      </Row>
      {isCameraOpen && (
        <ScanSheet
          scanType="plate"
          onCapture={scanPlate}
          onType={startTyping}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
      {listMatches(scan.data).length > 1 && (
        <Sheet title={t('gate.whichAppointment')} onClose={scan.reset}>
          {listMatches(scan.data).map((appointment) => (
            <AppointmentCard
              key={appointment.id}
              appointment={appointment}
              isForGate
              onPress={() => selectMatch(appointment)}
            />
          ))}
        </Sheet>
      )}
    </Footer>
  );
}
