// expo-camera never stops a stream that arrives after its view has gone, and gives no handle on it.
const streams: MediaStream[] = [];
let acquired = false;
let watching = false;

function stopStreams(): void {
  for (const stream of streams.splice(0)) for (const track of stream.getTracks()) track.stop();
}

function watchStreams(devices: MediaDevices): void {
  const open = devices.getUserMedia.bind(devices);
  devices.getUserMedia = async (wanted) => {
    const stream = await open(wanted);
    streams.push(stream);
    if (!acquired) stopStreams();
    return stream;
  };
  watching = true;
}

/** The camera may run until the function that this gives is called. */
export function acquireCamera(): () => void {
  // A page served without HTTPS has no media devices.
  if (!watching && navigator.mediaDevices) watchStreams(navigator.mediaDevices);
  acquired = true;
  return () => {
    acquired = false;
    stopStreams();
  };
}
