export default {
  locale: {
    title: 'Region',
    options: [
      {value: 'en-US', label: 'US'},
      {value: 'en', label: 'Elsewhere'},
    ],
    example: (day, time) =>
      `Sets the spelling, dates and times: ${day}, ${time}. Completed reports stay as they are.`,
  },
  time: {
    hint: '24-hour, such as 1430',
    period: 'AM or PM',
    periods: {AM: 'AM', PM: 'PM'},
  },
};
