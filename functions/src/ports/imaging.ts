export type ImagingPorts = object;
