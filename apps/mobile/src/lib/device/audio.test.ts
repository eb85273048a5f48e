import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudio } from './audio';

const mockPlayer = {
  volume: 1,
  seekTo: jest.fn(),
  play: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('sets a mode that mixes with music and obeys silent mode, once', async () => {
  const audio = createAudio();

  await audio.loadCueSounds();
  await audio.loadCueSounds();

  expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual([
    [{ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }],
  ]);
});

it('preloads one player for each of the six cues', async () => {
  await createAudio().loadCueSounds();

  expect(createAudioPlayer).toHaveBeenCalledTimes(6);
});

it('rewinds a player before playing it', async () => {
  const sounds = await createAudio().loadCueSounds();

  await sounds.playSound('squeeze', 0.4);

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
});

it('applies the volume', async () => {
  const sounds = await createAudio().loadCueSounds();

  await sounds.playSound('squeeze', 0.2);

  expect(mockPlayer.volume).toBe(0.2);
});

it('does not play a sound whose player is released during the seek', async () => {
  const sounds = await createAudio().loadCueSounds();

  const playback = sounds.playSound('squeeze', 0.4);
  sounds.releasePlayers();
  await playback;

  expect(mockPlayer.play).not.toHaveBeenCalled();
});
