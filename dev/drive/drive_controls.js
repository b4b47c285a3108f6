const SLOW_TRANSFER_DURATION_MS = 8000;

const PANEL_STYLE = `
  position: fixed; z-index: 100000; left: 12px; bottom: 12px; padding: 8px 14px;
  border-radius: 12px; background: #282c34; color: #ffffff; color-scheme: dark;
  font: 13px/26px system-ui, sans-serif; user-select: none;
`;

/** Maps each checkbox label to the function that applies its state. */
function createSwitches({cloudDrive, networkMonitor}) {
  const {setConditions} = cloudDrive;
  return {
    Offline: isOffline => networkMonitor.setConnected(!isOffline),
    Slow: isSlow =>
      setConditions({
        transferDurationMs: isSlow ? SLOW_TRANSFER_DURATION_MS : 0,
      }),
    'Signed out': isSignedOut => setConditions({isSignedOut}),
    Refusing: isRefusing => setConditions({isRefusing}),
    Full: isFull => setConditions({isFull}),
    'Another account': isOtherAccount =>
      setConditions({accountName: isOtherAccount ? 'work' : 'personal'}),
    'Android directory': needsDirectory => setConditions({needsDirectory}),
  };
}

function createCheckbox([text, onChange]) {
  const input = document.createElement('input');
  input.type = 'checkbox';
  input.onchange = () => onChange(input.checked);
  const label = document.createElement('label');
  label.style.display = 'block';
  label.append(input, ` ${text}`);
  return label;
}

/** Shows the fake drive's panel for `?controls=1` or a named `?device=`. */
export function mountDriveControls(services) {
  const parameters = new URLSearchParams(window.location.search);
  const deviceName = parameters.get('device') ?? 'default';
  if (parameters.get('controls') !== '1' && deviceName === 'default') {
    return;
  }
  const summary = document.createElement('summary');
  summary.textContent = `Fake drive: ${deviceName}`;
  const panel = document.createElement('details');
  panel.style.cssText = PANEL_STYLE;
  panel.append(
    summary,
    ...Object.entries(createSwitches(services)).map(createCheckbox),
  );
  document.body.append(panel);
}
