import { AudioManager } from 'react-native-audio-api';

/** Sets the iOS session for music that goes on with the screen locked. Android has no session to set. */
export function configurePlaybackSession(): void {
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default', iosOptions: [] });
}
