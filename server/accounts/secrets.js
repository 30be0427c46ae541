import {createHash, randomBytes} from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** A secret is 256 random bits, so a fast hash is enough to store it. */
export const hashSecret = secret =>
  createHash('sha256').update(secret).digest('hex');
