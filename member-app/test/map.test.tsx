import { readFileSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { CACHE_KEY } from '@/lib/offline-cache';
import { centre, closeApp, openApp, press } from './support/app';

/** The phone's saved files, by name. */
const mockFiles = new Set<string>(['an-earlier-map.png']);

jest.mock('expo-file-system', () => {
  class File {
    name: string;
    constructor(_folder: unknown, name: string) {
      this.name = name;
    }
    static async downloadFileAsync(_url: string, file: File) {
      mockFiles.add(file.name);
      return file;
    }
    get exists() {
      return mockFiles.has(this.name);
    }
    get uri() {
      return `file:///map/${this.name}`;
    }
    async move({ name }: File) {
      this.delete();
      mockFiles.add(name);
    }
    delete() {
      mockFiles.delete(this.name);
    }
  }
  class Directory {
    create() {}
    list() {
      return [...mockFiles].map((name) => new File(this, name));
    }
  }
  return { File, Directory, Paths: {} };
});

test('a walk is followed offline from saved pictures, though the tab was never opened', async () => {
  await centre.reset({ sample: true });
  const map = await centre.uploadMap(
    readFileSync(require.resolve('../../backend/src/demo/sample-campus.osm')),
  );
  const pictures = map.levels.flatMap(({ light, dark }) => [light, dark]);
  await openApp('/account');
  await waitFor(() => expect([...mockFiles]).toEqual(pictures));
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('Quad Gate'));
  await closeApp();
  await centre.fail({ path: '/api', fault: 'offline' });

  await openApp('/centre');
  await press(/^Quad Gate/, 'radio');
  expect(screen.getByText('This walk has steps')).toBeTruthy();
  expect(screen.getByText('Go up the steps.')).toBeTruthy();
  expect(screen.UNSAFE_getAllByType(Image)[0]?.props.source).toEqual({
    uri: `file:///map/${pictures[0]}`,
  });

  await press('Drive', 'radio');
  expect(screen.getByRole('radio', { name: /^Car Park 2/, checked: true })).toBeTruthy();
  expect(screen.getByText(/^Park in Car Park 2/)).toBeTruthy();
});
