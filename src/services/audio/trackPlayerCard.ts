import {Platform} from 'react-native';
import TrackPlayer, {type TrackMetadataBase} from 'react-native-track-player';

import artwork from '../../assets/images/artwork.png';
import type {LockScreenCard} from './AudioPlayer';
import {resolveAsset} from './trackPlayerAssets';
import {getUpdateOptions} from './trackPlayerOptions';

const UNKNOWN_DURATION = -1;

type CardPresenter = {
  getMetadata: (title: string) => TrackMetadataBase;
  /** Needs a loaded track. */
  showCard: (title: string) => Promise<void>;
  setCard: (card: LockScreenCard) => Promise<void>;
  handleStop: () => void;
};

/** Keeps the lock-screen card's content, and sends it to the player while the card is visible. */
export function createCardPresenter(): CardPresenter {
  let card: LockScreenCard = {subtitle: '', isAsleep: false};
  let visibleTitle: string | undefined;
  let appliedIsAsleep: boolean | undefined;

  function getMetadata(title: string): TrackMetadataBase {
    return {
      title,
      artist: card.subtitle,
      // iOS clears the artwork unless every update includes it.
      artwork: resolveAsset(artwork),
      // Both hide the progress bar, which means nothing for a loop.
      ...(Platform.OS === 'ios'
        ? {isLiveStream: true}
        : {duration: UNKNOWN_DURATION}),
    };
  }

  async function showCard(title: string) {
    visibleTitle = title;
    const {isAsleep} = card;
    // `updateOptions` rebuilds Android's notification and restarts the progress interval.
    if (isAsleep !== appliedIsAsleep) {
      await TrackPlayer.updateOptions(getUpdateOptions(isAsleep));
      appliedIsAsleep = isAsleep;
    }
    await TrackPlayer.updateNowPlayingMetadata(getMetadata(title));
  }

  return {
    getMetadata,
    showCard,
    setCard: async nextCard => {
      card = nextCard;
      if (visibleTitle !== undefined) {
        await showCard(visibleTitle);
      }
    },
    handleStop: () => {
      // iOS keeps the card. Android removes it, and an update would post it again.
      if (Platform.OS === 'android') {
        visibleTitle = undefined;
      }
    },
  };
}
