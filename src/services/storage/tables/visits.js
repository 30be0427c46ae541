export const visits = {
  columns: ['visitedOn', 'returnOn'],
  copy: ({visitedOn, returnOn}) => ({visitedOn, returnOn}),
  indexes: {device: 'deviceId, visitedOn', day: 'visitedOn'},
};
