export type Recording = { bytes: Uint8Array<ArrayBuffer>; extension: string; mime: string };

export type Recogniser = {
  /** Empty where nothing was understood. `names` are likely to come up, the likeliest first. */
  transcribe(recording: Recording, names: string[]): Promise<string>;
  /** Examples, for a recogniser that hears only set phrases. */
  setPhrases?: string[];
};

export type Speaker = {
  /** Returns a WAV file. */
  speak(text: string): Promise<Uint8Array>;
};

export type SpeechPorts = { recogniser?: Recogniser; speaker?: Speaker };
