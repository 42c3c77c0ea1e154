import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { nativeFileSharing } from './native-file-sharing.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(fileName: string, content = 'X:1') {
  await nativeFileSharing.shareFile({ fileName, mimeType: 'text/plain', content });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  return { file: new File(uri), options };
}

test('passes text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await nativeFileSharing.shareText('The Kesh');

  expect(share).toHaveBeenCalledWith({ message: 'The Kesh' });
});

test('shares a file with the given name and content', async () => {
  const { file } = await shareFile('tunes.abc', 'T:Sí Bheag');

  expect(file.name).toBe('tunes.abc');
  expect(await file.text()).toBe('T:Sí Bheag');
});

test('replaces path separators and reserved characters in the file name', async () => {
  const { file } = await shareFile('../Reel/Jig?.abc');

  expect(file.name).toBe('..-Reel-Jig-.abc');
});

test('declares the MIME type only on Android', async () => {
  const { options } = await shareFile('tunes.abc');

  expect(options).toEqual(Platform.select({ android: { mimeType: 'text/plain' }, ios: {} }));
});

test('deletes a shared file at the next share', async () => {
  const { file } = await shareFile('first.abc');

  await shareFile('second.abc');

  expect(file.exists).toBe(false);
});
