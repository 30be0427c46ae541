export const emailSends = {
  columns: ['status'],
  copy: ({status}) => ({status}),
  indexes: {report: 'reportId', status: 'status'},
};
