import fc from "fast-check";

// A fixed seed keeps property tests repeatable; set TEST_SEED to explore other cases.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20260601) });
