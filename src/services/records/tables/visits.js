export const visits = {
  columns: ['visitedOn'],
  copy: ({visitedOn}) => ({visitedOn}),
  indexes: {device: 'deviceId, visitedOn', day: 'visitedOn'},
};
