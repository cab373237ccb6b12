import { useState } from 'react';
import { useScanPhoto } from '../../hooks/gate';

export const TYPED_FIELDS = { plate: 'platesRead', container: 'containerRead' };

/** The photos to take, in order. A face is compared only on the way in, and only with an enrolled photo. */
function listScanTypes({ appointmentType, isFaceEnrolled }, direction) {
  const isCarrying = (direction === 'entry') === (appointmentType === 'drop');
  return ['plate', isCarrying && 'container', direction === 'entry' && isFaceEnrolled && 'face'].filter(
    Boolean,
  );
}

/**
 * Collects a passage's readings, and opens the camera for the next one as each succeeds.
 * An entry is `{ scanId, issue }`, `{ typed }` or `{ error }`.
 * @param {import('../../api/generated/client').Appointment} appointment
 */
export function useGateReadings(appointment, direction, plateScanId) {
  const scan = useScanPhoto();
  const scanTypes = listScanTypes(appointment, direction);
  const [entries, setEntries] = useState(plateScanId ? { plate: { scanId: plateScanId } } : {});
  const [cameraType, setCameraType] = useState(plateScanId ? scanTypes[1] : undefined);
  const saveEntry = (scanType, entry) => setEntries((current) => ({ ...current, [scanType]: entry }));

  async function scanPhoto(uri) {
    const scanType = cameraType;
    setCameraType(undefined);
    try {
      const { id, issue } = await scan.mutateAsync({ scanType, uri, appointmentId: appointment.id });
      saveEntry(scanType, { scanId: id, issue });
      if (!issue) setCameraType(scanTypes.find((other) => other !== scanType && !entries[other]));
    } catch (error) {
      saveEntry(scanType, { error });
    }
  }

  const typedReadings = Object.entries(TYPED_FIELDS).map(([scanType, field]) => [
    field,
    entries[scanType]?.typed,
  ]);
  return {
    scanTypes,
    entries,
    cameraType,
    pendingType: scan.isPending ? scan.variables.scanType : undefined,
    nextType: scanTypes.find((scanType) => !entries[scanType]),
    /** @type {import('../../api/generated/client').GateReadings} */
    request: {
      direction,
      scanIds: Object.values(entries).flatMap(({ scanId }) => scanId ?? []),
      ...Object.fromEntries(typedReadings),
    },
    setCameraType,
    scanPhoto,
    saveTyped: (scanType, typed) => saveEntry(scanType, { typed }),
    clear: () => setEntries({}),
  };
}
