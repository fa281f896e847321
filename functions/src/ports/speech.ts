export type SpeechPorts = object;
