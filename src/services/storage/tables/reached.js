import {toEmailKey} from 'domain/index';

// A send's or a filing's `reached` column lists who got the report, between
// spaces: each address, and after it "typed" or its party as "role:id". The id may be unknown.

export const formatReached = addressees =>
  ` ${addressees
    .flatMap(({address, role, partyId}) => [
      address && toEmailKey(address),
      role ? `${role}:${partyId ?? ''}` : 'typed',
    ])
    .filter(Boolean)
    .join(' ')} `;
