/** Why a push, or one change in it, is refused. */
export const refusals = {
  lockedDeleted: 'A completed report cannot be deleted.',
  completedElsewhere: 'This report was completed on another phone.',
  typedElsewhere: 'Another phone has typed something else in this draft.',
  wrongId: id => `id: has to be ${id}`,
  queuedSend: 'A queued email goes to POST /reports/{id}/email.',
  noParent: type => `Its ${type} has not reached the server.`,
  olderApp:
    'Update the app to go on syncing. Your work is safe on this phone until then. In a browser, reload, wait ten seconds and reload again.',
  newerApp: problem =>
    `This server is older than the app. Update the server. (${problem})`,
  tooLarge: max => `A record can have at most ${max} characters.`,
  tooDeep: max => `A push can nest at most ${max} levels deep.`,
};
