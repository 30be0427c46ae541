export const testers = {
  columns: ['licenceExpiry'],
  copy: ({licenceExpiry}) => ({licenceExpiry}),
};
