import { Platform } from 'react-native';

// Written from expo-audio's BaseAudioPlayer.kt, AudioModule.kt, AudioPlayer.swift and AudioModule.swift.

export const CLIP_SECONDS = 10;
const LOAD_MS = 20;
const UPDATE_MS = 500;

const android = Platform.OS === 'android';
const players = [];
let loading = 'ready';

class AudioPlayer {
  listeners = new Set();
  state = 'idle';
  playWhenReady = false;
  /** Set when the system pauses the player. The app's own `pause` and `replace` leave it set. */
  resumeLater = false;
  currentTime = 0;
  playbackRate = 1;

  get playing() {
    return this.playWhenReady && this.state === 'ready';
  }

  get paused() {
    return android ? !this.playing : !this.playWhenReady;
  }

  get isLoaded() {
    return this.state === 'ready' || (!android && this.state === 'ended');
  }

  addListener(event, listener) {
    if (event === 'playbackStatusUpdate') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** A status is read at once, and reaches whoever listens when JavaScript is next free. */
  emit(extra) {
    const isLoaded = this.state === 'ready' || this.state === 'ended';
    const status = {
      currentTime: this.currentTime,
      duration: isLoaded ? CLIP_SECONDS : 0,
      playing: this.playing,
      isLoaded,
      isBuffering: this.state === 'buffering',
      didJustFinish: false,
      error: null,
      ...extra,
    };
    setTimeout(() => [...this.listeners].forEach((listener) => listener(status)));
  }

  become(change, extra) {
    Object.assign(this, change);
    clearInterval(this.ticker);
    if (this.playing) this.ticker = setInterval(() => this.tick(), UPDATE_MS);
    this.emit(extra);
  }

  tick() {
    this.currentTime += (UPDATE_MS / 1000) * this.playbackRate;
    if (this.currentTime < CLIP_SECONDS) return this.emit();
    // ExoPlayer still means to play after the end, and so would start its next source.
    const end = { state: 'ended', currentTime: CLIP_SECONDS, playWhenReady: android };
    this.become(end, { didJustFinish: true });
  }

  buffer() {
    this.state = 'buffering';
    clearInterval(this.ticker);
    clearTimeout(this.loader);
    if (android) this.emit();
    this.loader = setTimeout(() => {
      if (loading === 'ready') this.become({ state: 'ready' });
      if (loading === 'error') this.become({ state: 'idle' }, { error: 'Source error' });
    }, LOAD_MS);
  }

  replace({ uri }) {
    if (!android) this.playWhenReady = this.playing;
    Object.assign(this, { uri, currentTime: 0 });
    this.buffer();
  }

  play() {
    if (!this.playWhenReady) this.become({ playWhenReady: true });
  }

  pause() {
    if (this.playing) this.become({ playWhenReady: false });
    this.playWhenReady = false;
  }

  async seekTo(seconds, toleranceMillisBefore = Infinity) {
    if (android) {
      this.currentTime = seconds;
      return this.buffer();
    }
    // AVPlayer at its worst: it serves no seek before the item is ready, and uses all its tolerance.
    if (this.isLoaded) this.currentTime = Math.max(0, seconds - toleranceMillisBefore / 1000);
    this.emit();
  }

  setPlaybackRate(rate) {
    this.playbackRate = Math.min(rate, 2);
  }
}

export const expoAudio = {
  createAudioPlayer() {
    players.push(new AudioPlayer());
    return players.at(-1);
  },

  async setAudioModeAsync(mode) {
    const defaults = android
      ? { playsInSilentMode: true, interruptionMode: 'doNotMix' }
      : { playsInSilentMode: false, interruptionMode: 'mixWithOthers' };
    speaker.mode = { ...defaults, ...mode };
  },
};

/** What the learner hears, and what the system does to it. */
export const speaker = {
  mode: null,
  playersMade: () => players.length,

  sounds: () =>
    players
      .filter(({ playing }) => playing)
      .map(({ uri, currentTime, playbackRate }) => ({ uri, at: currentTime, speed: playbackRate })),

  /** How loading a file ends from now on: `ready`, `error` or `never`. */
  loadsEndIn: (outcome) => void (loading = outcome),

  /** A call, an alarm, or the app leaving the screen. */
  interrupt() {
    for (const player of players.filter(({ playing }) => playing)) {
      player.resumeLater = true;
      player.pause();
    }
  },

  endInterruption() {
    for (const player of players.filter(({ resumeLater }) => resumeLater)) {
      player.resumeLater = false;
      player.play();
    }
  },

  reset() {
    loading = 'ready';
    for (const player of players) player.resumeLater = false;
  },
};
