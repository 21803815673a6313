/** Runs in the page. Replaces the camera with a canvas stream that `window.fakeCamera` draws on. */
export function installFakeCamera() {
  if (!navigator.mediaDevices) return;

  const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 1200 });
  const context = canvas.getContext('2d');
  const streams = [];
  let sprites = [];

  const isStreaming = () => streams.some((stream) => stream.active);

  function drawFrame() {
    context.fillStyle = '#3a3f45';
    context.fillRect(0, 0, canvas.width, canvas.height);
    for (const { image, centerX = 0.5, centerY = 0.45 } of sprites) {
      const left = Math.round(canvas.width * centerX - image.width / 2);
      context.drawImage(image, left, Math.round(canvas.height * centerY - image.height / 2));
    }
  }

  async function loadSprite({ dataUrl, ...position }) {
    const image = Object.assign(new Image(), { src: dataUrl });
    await image.decode();
    return { image, ...position };
  }

  // A canvas stream emits a frame only when the canvas is drawn on.
  setInterval(() => isStreaming() && drawFrame(), 150);

  navigator.mediaDevices.getUserMedia = async () => {
    streams.push(canvas.captureStream());
    drawFrame();
    return streams.at(-1);
  };

  window.fakeCamera = {
    isStreaming,
    async showImages(images) {
      sprites = await Promise.all(images.map(loadSprite));
      drawFrame();
    },
  };
}
