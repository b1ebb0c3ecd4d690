export const matchQueue = {
  queued: "Queued",
  waitingForConnection: "Sends when you’re back online",
  sending: "Sending…",
  retrying: "We’ll try again shortly",
  estimatedChange: "Estimated change",
  notSaved: "Not saved",
  discard: "Discard",
  discardConfirm: "Discard result",
  discardTitle: "Discard this result?",
  discardMessage: "It was never saved, so you would have to enter it again.",
  sentToast: "Your queued result was sent",
  rejectedToast: "A queued result wasn’t saved",
};
