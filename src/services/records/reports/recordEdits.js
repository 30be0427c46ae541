import {readCurrent} from './testing';

/**
 * Calls `onEdit(before, after)` with a device's `current` records around each edit
 * that the tester saves while `isOwn()`, until the function that it returns is called.
 */
export function followRecordEdits(db, current, {isOwn, onEdit, onError}) {
  let before = current;
  let lastIsOwn;
  return db.subscribe(({edited, ofDraft, unseen}) => {
    if (ofDraft || unseen) {
      return;
    }
    const own = edited && isOwn();
    lastIsOwn = own;
    db.exclusively(async () => {
      const after = (await readCurrent(db, before.device.id)) ?? before;
      // If sync wrote before this read had its turn, the changes are not all the tester's.
      if (own && lastIsOwn) {
        onEdit(before, after);
      }
      before = after;
    }).catch(onError);
  });
}
