import jpeg from 'jpeg-js';

const CROP_SIZE = 256;
const NOISE_SCALE = Math.sqrt(Math.PI / 2) / 6;

/** The centre crop to measure. It is taken at native size, because resizing smooths noise. */
export function getCropRectangle(imageWidth, imageHeight) {
  const width = Math.min(CROP_SIZE, imageWidth);
  const height = Math.min(CROP_SIZE, imageHeight);
  return {
    originX: Math.floor((imageWidth - width) / 2),
    originY: Math.floor((imageHeight - height) / 2),
    width,
    height,
  };
}

/**
 * Measures a crop encoded as JPEG. Returns Immerkær's `noise` estimate and the mean `gradient` of the
 * green channel, in levels of 255, and the mean `saturation` from 0 to 1.
 */
export function measureCrop(jpegBytes) {
  const { width, height, data } = jpeg.decode(jpegBytes, { useTArray: true, formatAsRGBA: false });
  const rowLength = width * 3;
  let noiseSum = 0;
  let gradientSum = 0;
  let saturationSum = 0;
  let sampleCount = 0;

  // The 3 × 3 neighbourhoods of every second pixel still cover the whole crop.
  for (let y = 1; y < height - 1; y += 2) {
    for (let x = 1; x < width - 1; x += 2) {
      const center = y * rowLength + x * 3 + 1;
      const above = center - rowLength;
      const below = center + rowLength;
      const sideSum = data[above] + data[below] + data[center - 3] + data[center + 3];
      const cornerSum = data[above - 3] + data[above + 3] + data[below - 3] + data[below + 3];
      const maxChannel = Math.max(data[center - 1], data[center], data[center + 1]);
      const minChannel = Math.min(data[center - 1], data[center], data[center + 1]);

      noiseSum += Math.abs(4 * data[center] - 2 * sideSum + cornerSum);
      gradientSum += Math.hypot(data[center + 3] - data[center], data[below] - data[center]);
      saturationSum += maxChannel === 0 ? 0 : 1 - minChannel / maxChannel;
      sampleCount += 1;
    }
  }

  const getMean = (sum) => sum / Math.max(1, sampleCount);
  return {
    noise: NOISE_SCALE * getMean(noiseSum),
    gradient: getMean(gradientSum),
    saturation: getMean(saturationSum),
  };
}
