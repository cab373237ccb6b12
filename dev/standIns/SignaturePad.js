export function SignaturePad({ onChange }) {
  function startStroke({ currentTarget: canvas, nativeEvent, pointerId }) {
    if (canvas.width !== canvas.clientWidth)
      Object.assign(canvas, { width: canvas.clientWidth, height: canvas.clientHeight });
    canvas.setPointerCapture(pointerId);
    const context = Object.assign(canvas.getContext('2d'), {
      lineWidth: 2.5,
      lineCap: 'round',
      lineJoin: 'round',
    });
    context.beginPath();
    context.moveTo(nativeEvent.offsetX, nativeEvent.offsetY);
  }

  function extendStroke({ currentTarget: canvas, nativeEvent, pointerId }) {
    if (!canvas.hasPointerCapture(pointerId)) return;
    canvas.getContext('2d').lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
    canvas.getContext('2d').stroke();
  }

  return (
    <canvas
      style={{ width: '100%', height: '100%', touchAction: 'none' }}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={({ currentTarget }) => onChange(currentTarget.toDataURL('image/png'))}
    />
  );
}
