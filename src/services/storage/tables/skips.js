export const skips = {
  columns: ['visitedOn'],
  copy: ({visitedOn}) => ({visitedOn}),
  indexes: {device: 'deviceId, visitedOn'},
};
