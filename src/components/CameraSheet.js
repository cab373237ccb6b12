import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { pickGalleryPhoto, shrinkPhoto } from '../device/photos';
import { subscribeToResume } from '../query/connectivity';
import { colors, radii } from '../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { showError } from './feedback';
import { Row } from './layout';
import { PermissionState } from './states';

/** Of the window's height, so that the shutter stays in view on a small phone. */
const VIEWFINDER_SHARE = 0.5;

/**
 * Takes one photo, or picks it from the gallery, and passes the URI of the shrunk file to `onCapture`.
 * `guide` is drawn over the viewfinder, and `children` go under the buttons.
 */
export function CameraSheet({ title, hint, facing = 'back', guide, onCapture, onClose, children }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [permission, , readPermission] = useCameraPermissions({ request: true });
  const camera = useRef(null);
  const [cameraState, setCameraState] = useState('starting');
  const [isBusy, setIsBusy] = useState(false);
  // Android does not restart the app after a grant in Settings.
  useEffect(() => subscribeToResume(readPermission), [readPermission]);

  async function capturePhoto(getPhoto) {
    setIsBusy(true);
    try {
      const photo = await getPhoto();
      if (photo) onCapture(await shrinkPhoto(photo));
    } catch {
      showError({ code: 'photo_unreadable' });
    }
    setIsBusy(false);
  }

  const galleryAction = {
    label: t('camera.gallery'),
    icon: 'images-outline',
    isDisabled: isBusy,
    onPress: () => capturePhoto(pickGalleryPhoto),
  };
  const isUnavailable = permission?.granted === false || cameraState === 'failed';
  return (
    <Sheet title={title} onClose={onClose}>
      {isUnavailable ? (
        <PermissionState
          icon="camera-outline"
          title={t('camera.refusedTitle')}
          message={t('camera.refusedMessage')}
          fallback={galleryAction}
        />
      ) : (
        <>
          {hint ? <Text color="secondary">{hint}</Text> : null}
          <View style={[styles.viewfinder, { height: height * VIEWFINDER_SHARE }]}>
            {permission?.granted && (
              <CameraView
                ref={camera}
                facing={facing}
                style={StyleSheet.absoluteFill}
                onCameraReady={() => setCameraState('ready')}
                onMountError={() => setCameraState('failed')}
              />
            )}
            {guide}
          </View>
          <Row align="stretch">
            <Button flex={1} variant="secondary" {...galleryAction} />
            <Button
              flex={1}
              icon="camera-outline"
              label={t('camera.takePhoto')}
              isDisabled={cameraState !== 'ready'}
              isPending={isBusy}
              onPress={() => capturePhoto(() => camera.current.takePictureAsync())}
            />
          </Row>
        </>
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.ink,
    borderRadius: radii.card,
  },
});
