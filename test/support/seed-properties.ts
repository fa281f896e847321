import { configureGlobal } from 'fast-check';

// Property tests try the same inputs on every run, unless another seed is asked for.
configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1), numRuns: 200 });
