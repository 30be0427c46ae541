export * from './assessment.js';
export * from './calibration.js';
export * from './editing.js';
export * from './limits.js';
export * from './pressure.js';
export * from './review.js';
export * from './verification.js';
