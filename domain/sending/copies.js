import {MAX_REQUEST_IDS} from '../schemas/index.js';
import {
  findByAddress,
  listAddressees,
  listNextAddressees,
} from './addressees.js';
import {listFilings} from './filing.js';

// A copy is one report on its way to one addressee, by a `send` or by filing.
// Its `status` is 'sent', 'filed', 'waiting', or the state of its failed send.

/** Whether a send's report has been corrected or withdrawn since it was asked for. */
export const isOutdated = ({reportState, status}, state) =>
  reportState
    ? reportState !== state
    : status === 'failed' && state === 'replaced';

/** Whether a send failed, and may be tried again. */
export const isOpenFailure = (send, state) =>
  send.status === 'failed' &&
  [null, 'mayHaveArrived'].includes(send.failureKind) &&
  !isOutdated(send, state);

/** A send as it is queued, for its first try or another. */
export const toNextTry = ({requestIds = [], ...send}, requestId) => ({
  delivered: [],
  sentAt: null,
  ...send,
  requestIds: [...requestIds, requestId]
    .filter(Boolean)
    .slice(-MAX_REQUEST_IDS),
  status: 'queued',
  failureKind: null,
  dismissed: false,
  error: null,
});

/** A send's status or, if it failed, its kind of failure. */
export function getSendState(send, state) {
  const stored = send.failureKind ?? send.status;
  return stored === 'failed' && isOutdated(send, state) ? 'outdated' : stored;
}

function listSentCopies(send, item) {
  const toCopy = ({address, role, partyId, slot}, status) => ({
    address,
    role,
    partyId,
    slot,
    status: send.delivered.includes(address) ? 'sent' : status,
    reportId: send.reportId,
    send,
  });
  const copies = listAddressees(send, item).map(it =>
    toCopy(it, send.failureKind ?? 'failed'),
  );
  return send.status === 'queued'
    ? [
        ...copies.filter(hasArrived),
        ...listNextAddressees(send, item).map(it => toCopy(it, 'waiting')),
      ]
    : copies;
}

/** One report's copies. */
export const listCopies = (sends, filing, item) => [
  ...sends.flatMap(send => listSentCopies(send, item)),
  ...listFilings(filing).map(({authorityId}) => ({
    role: 'authority',
    partyId: authorityId,
    status: 'filed',
    reportId: filing.reportId,
  })),
];

export const hasArrived = ({status}) => status === 'sent' || status === 'filed';

export const isUnderWay = copy => hasArrived(copy) || copy.status === 'waiting';

/** Whether to email an address would be to send it the same thing twice. */
export const isRepeat = (address, {copies}, sendId) =>
  Boolean(
    findByAddress(
      copies.filter(
        it =>
          it.send?.id !== sendId &&
          (isUnderWay(it) || it.status === 'mayHaveArrived'),
      ),
      address,
    ),
  );

/** Whether some `later` copies, with those that have arrived, do all that a failed send left undone. */
export function isMadeUpFor(failed, item, later) {
  const left = listNextAddressees(failed, item);
  const done = [...later, ...item.copies.filter(hasArrived)];
  return (
    left.some(it => findByAddress(later, it.address)) &&
    left.every(it => findByAddress(done, it.address))
  );
}

/** Whether an email that is still waiting will make up for a failed one, once it has gone. */
export const isBeingResent = (failed, item) =>
  isMadeUpFor(
    failed,
    item,
    item.copies.filter(it => it.status === 'waiting'),
  );
