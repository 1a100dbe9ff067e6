import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';

import { native } from '#test/phone/nativeModules';
import { DocumentViewer } from '.';

const { readFile, readFileRes } = native.RNFSManager;
const [uri, read, file] = Platform.select({
  android: ['build_viewer', readFileRes, 'build_viewer.webscript'],
  default: ['file:///Tarazu.app/assets/build/viewer.webscript', readFile, '/Tarazu.app/assets/build/viewer.webscript'],
});

test("runs the script that ships with the app, on the server's origin, and hears how it went", async () => {
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockImplementation((source) => (typeof source === 'number' ? { uri } : source));
  read.mockResolvedValue('c2NyaXB0');
  const outcomes = { onLoad: jest.fn(), onError: jest.fn() };
  render(
    <DocumentViewer
      path="/documents/key"
      token="secret"
      mimeType="application/pdf"
      title={'"><i>बिल'}
      background="#fff"
      {...outcomes}
    />,
  );

  const webView = await screen.findByLabelText('"><i>बिल');
  const { html, baseUrl } = webView.props.newSource;
  expect(read).toHaveBeenCalledWith(file);
  expect(baseUrl).toBe('https://tarazu.example/');
  expect(html).toContain('base64,c2NyaXB0');
  expect(html).not.toContain('<i>');

  for (const data of ['loaded', 'failed', 'failed']) fireEvent(webView, 'message', { nativeEvent: { data } });
  expect(outcomes.onLoad).toHaveBeenCalledTimes(1);
  expect(outcomes.onError).toHaveBeenCalledTimes(2);
});
