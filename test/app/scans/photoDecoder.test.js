import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { PhotoDecoderHost } from '../../../components/scan/PhotoDecoderHost';
import { ServicesProvider } from '../../../contexts/ServicesContext';
import { combineCodeReaders, createPhotoDecoder } from '../../../services/photos/photoDecoder';

const BARCODE = { symbology: 'ean13', payload: '9520000000011' };
const QR_CODE = { symbology: 'qr', payload: 'https://example.com/' };

function FakeWebView(props) {
  return <View testID="decoder" {...props} />;
}

function queryWebView() {
  return screen.queryByTestId('decoder', { includeHiddenElements: true });
}

/** Resolves to `{ outcome }`, a promise of the codes or of the error's message. */
async function startDecoding() {
  const photoDecoder = createPhotoDecoder({
    WebView: FakeWebView,
    loadDecoderAssets: async () => ({ readerScript: '', wasmBase64: '' }),
    readImageBase64: async () => '',
  });
  render(
    <ServicesProvider services={{ photoDecoder }}>
      <PhotoDecoderHost />
    </ServicesProvider>,
  );
  const outcome = photoDecoder.readCodes('file:///photo.heic').catch((error) => error.message);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { outcome };
}

function postReply(reply) {
  return act(async () =>
    fireEvent(queryWebView(), 'message', { nativeEvent: { data: JSON.stringify(reply) } }),
  );
}

describe('the photo decoder', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('resolves to the codes that the page posts', async () => {
    const { outcome } = await startDecoding();
    await postReply({ codes: [BARCODE] });

    expect(await outcome).toEqual([BARCODE]);
  });

  test('unmounts the page, which holds the photo, after its reply', async () => {
    await startDecoding();
    await postReply({ codes: [] });

    expect(queryWebView()).toBeNull();
  });

  test('rejects with the error that the page posts', async () => {
    const { outcome } = await startDecoding();
    await postReply({ error: 'Failed to load image' });

    expect(await outcome).toBe('Failed to load image');
  });

  test('rejects when the page is terminated', async () => {
    const { outcome } = await startDecoding();
    await act(async () => fireEvent(queryWebView(), 'contentProcessDidTerminate'));

    expect(await outcome).toMatch('terminated');
  });

  test('rejects when the page never replies', async () => {
    const { outcome } = await startDecoding();
    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(await outcome).toMatch('timed out');
  });
});

describe('combineCodeReaders', () => {
  const createReader = (codes) => ({ readCodes: async () => codes });
  const failingReader = { readCodes: () => Promise.reject(new Error('no WebAssembly')) };

  test('adds barcodes to the QR codes that the system found', async () => {
    const reader = combineCodeReaders(createReader([QR_CODE]), createReader([BARCODE, QR_CODE]));

    expect(await reader.readCodes('file:///photo.heic')).toEqual([QR_CODE, BARCODE]);
  });

  test('keeps the QR codes when the decoder fails', async () => {
    const reader = combineCodeReaders(createReader([QR_CODE]), failingReader);

    expect(await reader.readCodes('file:///photo.heic')).toEqual([QR_CODE]);
  });

  test('rejects when the decoder fails and there is no QR code', async () => {
    const reader = combineCodeReaders(createReader([]), failingReader);

    await expect(reader.readCodes('file:///photo.heic')).rejects.toThrow('no WebAssembly');
  });
});
