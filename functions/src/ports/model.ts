export type ModelPorts = object;
