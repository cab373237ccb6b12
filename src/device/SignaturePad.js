import { useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { colors } from '../theme';
import { writePngDataUrl } from './files';

const CANVAS_ONLY_STYLE = `
  body, html { height: 100%; }
  .m-signature-pad { border: none; box-shadow: none; height: 100%; margin: 0; }
  .m-signature-pad--body { border: none; }
  .m-signature-pad--footer { display: none; }`;

/**
 * Fills its parent, and reports the URI of a PNG after each stroke. Remount it to clear it.
 * @param {{ onChange: (uri: string) => void }} props
 */
export function SignaturePad({ onChange }) {
  const canvas = useRef(null);
  return (
    <SignatureCanvas
      ref={canvas}
      webStyle={CANVAS_ONLY_STYLE}
      backgroundColor={colors.surface}
      penColor={colors.ink}
      onEnd={() => canvas.current.readSignature()}
      onOK={(dataUrl) => onChange(writePngDataUrl(dataUrl))}
    />
  );
}
