// These ids follow the system default, and so move to another microphone on an unplug.
const ALIAS_DEVICE_IDS = ['default', 'communications'];
// Browsers tell no device type. Anything that is not plainly an audio interface counts as built in.
const INTERFACE_LABEL =
  /interface|line[ -]?in|guitar|usb audio|irig|scarlett|focusrite|audiobox|audient|behringer|steinberg|motu|apogee|line 6/i;
const ROOM_MICROPHONE_LABEL = /built-?in|internal|array|cam\b|camera/i;
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

const isInterface = ({ label }) =>
  INTERFACE_LABEL.test(label) && !ROOM_MICROPHONE_LABEL.test(label);

async function listInputDevices() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter((device) => device.kind === 'audioinput');
}

/** An interface if there is one, otherwise the physical device behind the system default. */
function selectDevice(devices) {
  const physicalDevices = devices.filter(({ deviceId }) => !ALIAS_DEVICE_IDS.includes(deviceId));
  return (
    physicalDevices.find(isInterface) ??
    physicalDevices.find((device) => device.groupId === devices[0].groupId) ??
    physicalDevices[0] ??
    devices[0]
  );
}

export async function openBrowserInput(context, mixerNode, onLost) {
  const device = selectDevice(await listInputDevices());
  if (!device) return null;

  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { deviceId: { exact: device.deviceId }, latency: 0, ...UNPROCESSED },
  });
  const [track] = stream.getAudioTracks();
  const source = context.createMediaStreamSource(stream);
  source.connect(mixerNode);
  track.onended = onLost;
  // A page that is capturing may start audio without a gesture.
  context.resume();

  return {
    device: { name: device.label, isExternal: isInterface(device) },
    isConnected: async () =>
      (await listInputDevices()).some(({ deviceId }) => deviceId === device.deviceId),
    estimateLatencyMs: () =>
      1000 * (context.baseLatency + context.outputLatency + (track.getSettings().latency ?? 0)),
    async close() {
      source.disconnect();
      track.stop();
    },
  };
}
