import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../api/errors';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Photo } from '../../components/Photo';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { runMutation, showSuccess } from '../../components/feedback';
import { SwitchRow } from '../../components/form/choiceFields';
import { Card, Column } from '../../components/layout';
import { QueryView } from '../../components/states';
import { useOwnFace, useSaveFace } from '../../hooks/appointments';
import { useDrivers } from '../../hooks/fleet';
import { ScanSheet } from './ScanSheet';

const PHOTO_SIZE = 168;

function FaceEnrolment({ driverId, photoUrl }) {
  const { t } = useTranslation();
  const saveFace = useSaveFace(driverId);
  const removeFace = useSaveFace(driverId);
  const [hasConsent, setHasConsent] = useState(false);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const question = {
    title: t('face.removeTitle'),
    message: t('face.removeMessage'),
    confirmLabel: t('face.remove'),
    isDestructive: true,
  };

  function enrolPhoto(uri) {
    setIsCameraOpen(false);
    saveFace.mutate({ uri, hasConsent }, { onSuccess: () => showSuccess(t('face.saved')) });
  }

  return (
    <>
      <Body>
        <Column align="center">
          {photoUrl ? (
            <Photo uri={photoUrl} label={t('face.title')} style={styles.photo} />
          ) : (
            <IconTile name="person-outline" size={PHOTO_SIZE} />
          )}
        </Column>
        <Text color="secondary">{t('face.purpose')}</Text>
        <Card>
          <SwitchRow
            label={t(driverId ? 'face.driverConsent' : 'face.ownConsent')}
            value={hasConsent}
            onChange={setHasConsent}
          />
        </Card>
      </Body>
      <Footer>
        {saveFace.isError && <Notice tone="error" message={describeError(saveFace.error)} />}
        {!hasConsent && (
          <Text variant="caption" align="center">
            {t('errors.face_consent_required')}
          </Text>
        )}
        <Button
          icon="camera-outline"
          label={t(photoUrl ? 'face.replace' : 'face.add')}
          isDisabled={!hasConsent}
          isPending={saveFace.isPending}
          onPress={() => setIsCameraOpen(true)}
        />
        {photoUrl && (
          <Button
            variant="danger"
            label={t('face.remove')}
            isPending={removeFace.isPending}
            onPress={() => runMutation(removeFace, { question })}
          />
        )}
      </Footer>
      {isCameraOpen && (
        <ScanSheet
          scanType="face"
          title={t('face.title')}
          facing={driverId ? 'back' : 'front'}
          onCapture={enrolPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}

/** The face photo of one of the fleet's drivers, or without `driverId` the user's own. */
export function FaceScreen({ route }) {
  const { t } = useTranslation();
  const driverId = route.params?.driverId;
  const drivers = useDrivers({ enabled: Boolean(driverId) });
  const ownFace = useOwnFace({ enabled: !driverId });
  const driver = drivers.data?.find(({ id }) => id === driverId);
  return (
    <Screen title={t('face.title')} subtitle={driver?.name}>
      <QueryView query={driverId ? drivers : ownFace}>
        {() => (
          <FaceEnrolment
            driverId={driverId}
            photoUrl={driverId ? driver?.facePhotoUrl : ownFace.data.photoUrl}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { width: PHOTO_SIZE, height: PHOTO_SIZE } });
