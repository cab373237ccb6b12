import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { Photo, Thumbnail } from '../../components/Photo';
import { Body } from '../../components/Screen';
import { SharePaperButton } from '../../components/SharePaperButton';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { Column, Row } from '../../components/layout';
import { RowGroup, Section, ValueRow } from '../../components/rows';
import { EmptyState } from '../../components/states';
import { formatDayAndTime } from '../../lib/dates';
import { hasSentPod } from '../../lib/trips';
import { colors } from '../../theme';

/** @param {{ pod: import('../../api/generated/client').Pod }} props */
function PodDetails({ pod }) {
  const { t } = useTranslation();
  if (pod.isPending) return <Notice tone="warning" icon="cloud-offline-outline" message={t('pod.notSent')} />;
  const hasFix = pod.lat !== null && pod.lng !== null;
  return (
    <Column gap="md">
      {pod.remarks && <Notice tone="warning" message={pod.remarks} />}
      <RowGroup>
        <ValueRow label={t('pod.receiverName')} value={pod.receiverName} />
        <ValueRow label={t('pod.capturedAt')} value={formatDayAndTime(pod.capturedAt)} />
        <ValueRow
          label={t('pod.location')}
          value={hasFix ? `${pod.lat.toFixed(4)}, ${pod.lng.toFixed(4)}` : t('pod.noLocation')}
        />
      </RowGroup>
      <Section title={t('pod.photos')}>
        <Row isWrapping>
          {[pod.photoUrl, ...pod.extraPhotoUrls].map((url, index) => (
            <Thumbnail
              key={url}
              uri={url}
              label={t('camera.photoNumber', { number: index + 1 })}
              size={156}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('pod.signature')}>
        <Photo
          uri={pod.signatureUrl}
          label={t('pod.signature')}
          contentFit="contain"
          style={styles.signature}
        />
      </Section>
    </Column>
  );
}

export function PodScreen() {
  const { t } = useTranslation();
  return (
    <TripScreenFrame
      title={t('pod.title')}
      renderActions={(trip) => hasSentPod(trip) && <SharePaperButton trip={trip} paper="pod" />}
    >
      {({ pods }) => (
        <Body>
          {pods.length === 0 && (
            <EmptyState icon="document-outline" title={t('pod.emptyTitle')} message={t('pod.emptyMessage')} />
          )}
          {pods.map((pod) => (
            <PodDetails key={pod.id} pod={pod} />
          ))}
        </Body>
      )}
    </TripScreenFrame>
  );
}

const styles = StyleSheet.create({
  signature: { height: 140, backgroundColor: colors.surface },
});
