import { configureGlobal } from 'fast-check';

// A fixed seed keeps property tests repeatable; PROPERTY_SEED tries other inputs.
configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
