// Node cannot see this package's exports through `import()`, so this module is what loads lazily.
export { createH264MP4Encoder } from 'h264-mp4-encoder';
