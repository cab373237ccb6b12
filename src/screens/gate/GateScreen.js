import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { Button, IconButton } from '../../components/Button';
import { CameraSheet } from '../../components/CameraSheet';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Footer, TabScreen, Toolbar } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { WithYard } from '../../components/WithYard';
import { Segments } from '../../components/choices';
import { Input } from '../../components/form/Input';
import { Column, Row } from '../../components/layout';
import { useGateList, useScanPhoto } from '../../hooks/gate';
import { useDebouncedValue } from '../../hooks/time';
import { useYards } from '../../hooks/yards';
import { findNextDirection } from '../../lib/gate';
import { AppointmentCard } from './AppointmentCard';
import { ScanGuide } from './ScanGuide';

/** Opens the check that the truck needs next, or else its appointment. */
function openAppointment(navigation, appointment, plateScanId) {
  const direction = findNextDirection(appointment);
  if (direction) navigation.navigate('GateCheck', { appointmentId: appointment.id, direction, plateScanId });
  else navigation.navigate('Appointment', { appointmentId: appointment.id });
}

function PlateScanner({ yardId, navigation }) {
  const { t } = useTranslation();
  const scan = useScanPhoto();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const listMatches = (result) =>
    result?.appointments.filter((appointment) => appointment.yardId === yardId) ?? [];

  function followScan(result) {
    const matches = listMatches(result);
    if (matches.length === 1) openAppointment(navigation, matches[0], result.id);
    if (matches.length === 0 && !result.issue)
      navigation.navigate('WalkIn', { plate: result.candidates[0], plateScanId: result.id });
  }

  function scanPlate(uri) {
    setIsCameraOpen(false);
    scan.mutate({ scanType: 'plate', uri }, { onSuccess: followScan });
  }

  function selectMatch(appointment) {
    openAppointment(navigation, appointment, scan.data.id);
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
        <CameraSheet
          title={t('check.plate')}
          hint={t('scan.hint.plate')}
          guide={<ScanGuide scanType="plate" />}
          onCapture={scanPlate}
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

function GateList({ yardId, navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('expected');
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const state = search ? 'noMatch' : view;
  return (
    <>
      <Toolbar>
        <Input
          icon="search-outline"
          aria-label={t('gate.search')}
          placeholder={t('gate.search')}
          autoCapitalize="characters"
          value={text}
          onChangeText={setText}
        />
        {!search && (
          <Segments
            options={['expected', 'inside'].map((value) => ({ value, label: t(`gate.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )}
      </Toolbar>
      <PagedList
        query={useGateList(yardId, search ? { search } : { isInside: view === 'inside' })}
        renderItem={(appointment) => (
          <AppointmentCard
            appointment={appointment}
            isForGate
            onPress={() => openAppointment(navigation, appointment)}
          />
        )}
        empty={{ icon: 'bus-outline', title: t(`gate.empty.${state}`), message: t('gate.emptyMessage') }}
      />
    </>
  );
}

export function GateScreen({ navigation }) {
  const { t } = useTranslation();
  const { current } = useYards();
  const logButton = (
    <IconButton
      icon="reader-outline"
      label={t('gateLog.title')}
      onPress={() => navigation.navigate('GateLog')}
    />
  );
  return (
    <TabScreen eyebrow={current?.name} title={t('tabs.Gate')} actions={current && logButton}>
      <WithYard>
        {(yard) => (
          <>
            <Column isFlexible>
              <GateList yardId={yard.id} navigation={navigation} />
            </Column>
            <PlateScanner yardId={yard.id} navigation={navigation} />
          </>
        )}
      </WithYard>
    </TabScreen>
  );
}
