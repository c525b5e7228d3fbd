import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import cancellation from "../../assets/sounds/cancellation.mp3";
import connectionLost from "../../assets/sounds/connection-lost.mp3";
import newOrder from "../../assets/sounds/new-order.mp3";

export const SOUND_SOURCES = { newOrder, cancellation, connectionLost };

export type AlertSound = keyof typeof SOUND_SOURCES;

export type AlertPlayer = {
  /** Plays `sound` once, also with the silent switch on. Other apps' audio is lowered meanwhile. */
  playSound(sound: AlertSound): Promise<void>;
};

export function createAlertPlayer(): AlertPlayer {
  // Created on first use, so that a customer's device never opens an audio session.
  const audioPlayers: Partial<Record<AlertSound, AudioPlayer>> = {};
  return {
    async playSound(sound) {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
      const audioPlayer = (audioPlayers[sound] ??= createAudioPlayer(SOUND_SOURCES[sound]));
      await audioPlayer.seekTo(0);
      audioPlayer.play();
    },
  };
}
